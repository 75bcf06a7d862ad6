/** The props of a field whose Enter key moves on to the field called `name`. */
export const leadingTo = ({ setFocus }, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => setFocus(name),
});
