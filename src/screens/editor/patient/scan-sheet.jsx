import { Sheet } from '#src/components/sheet.jsx';
import { useFinder } from '#src/screens/participants/scan/use-finder.jsx';

import { useEditor } from '../editor-context.js';
import { listedPatient, unlistedPatient } from './patient-fields.js';

export function ScanSheet({ onClose }) {
  const { change } = useEditor();
  const taking = (toFields) => (picked) => {
    change(toFields(picked));
    onClose();
  };
  const finder = useFinder({ onPick: taking(listedPatient), onUnlisted: taking(unlistedPatient) });

  return <Sheet tall onClose={onClose} {...finder} />;
}
