import { useState } from 'react';

import { useSendStartListMutation } from '#src/store/api/files-api.js';

import { useUpload } from './use-upload.js';

/** A start list on its way in. `preview` is always that of the `choices` which `confirm` would send. */
export function useImport() {
  const [sendStartList] = useSendStartListMutation();
  const { busy, failure, pick, send } = useUpload(sendStartList);
  const [{ choices, file, preview, result }, setState] = useState({});

  const update = (changes) => setState((state) => ({ ...state, ...changes }));

  async function look(request) {
    update(request);
    update({ preview: await send({ ...request, preview: true }) });
  }

  return {
    ...{ busy, failure, file, preview, result },
    layout: preview?.layout ?? (choices?.columns || !busy ? failure?.layout : undefined),

    async choose() {
      const picked = await pick();

      if (!picked) return;

      setState({});
      await look({ file: picked, choices: {} });
    },
    retry: () => look({ file, choices }),
    setSheet: (sheet) => look({ file, choices: { sheet } }),
    setEncoding: (encoding) => look({ file, choices: { ...choices, encoding } }),
    setColumns: (field, positions) =>
      look({ file, choices: { ...choices, columns: { ...choices.columns, [field]: positions } } }),
    confirm: async () => update({ result: await send({ file, choices }) }),
  };
}
