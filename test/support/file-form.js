/** The body of an upload. */
export function fileForm(content, fields = {}) {
  const form = new FormData();

  for (const [name, value] of Object.entries(fields)) form.append(name, JSON.stringify(value));
  form.append('file', new Blob([content]), 'upload');

  return form;
}
