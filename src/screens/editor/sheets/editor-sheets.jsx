import { useSharedState } from '#src/hooks/shared-state.js';

import { useEditor } from '../editor-context.js';
import { CareSheet } from '../patient/care-sheet.jsx';
import { PatientSheet } from '../patient/patient-sheet.jsx';
import { ScanSheet } from '../patient/scan-sheet.jsx';
import { ClassesSheet } from './classes-sheet.jsx';
import { DetailsSheet } from './details-sheet.jsx';
import { MenuSheet } from './menu-sheet.jsx';
import { PlaceSheet } from './place-sheet.jsx';

const SHEETS = {
  care: CareSheet,
  classes: ClassesSheet,
  details: DetailsSheet,
  menu: MenuSheet,
  patient: PatientSheet,
  place: PlaceSheet,
  scan: ScanSheet,
};

/** The sheet that `showSheet` named. Each writes straight to the record, so closing one loses nothing. */
export function EditorSheets(props) {
  const { openSheet, showSheet } = useEditor();
  const OpenSheet = SHEETS[useSharedState(openSheet)];

  return OpenSheet ? <OpenSheet {...props} onClose={() => showSheet(null)} /> : null;
}
