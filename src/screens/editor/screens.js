import { ROUTES } from '#src/navigation/routes.js';

import { EditorScreen } from './editor-screen.jsx';

export const editorScreens = { [ROUTES.editor]: EditorScreen };
