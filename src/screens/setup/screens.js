import { ROUTES } from '#src/navigation/routes.js';

import { TemplateScreen } from './checklists/template-screen.jsx';
import { TemplatesScreen } from './checklists/templates-screen.jsx';
import { EditEventScreen } from './event/edit-event-screen.jsx';
import { NewEventScreen } from './event/new-event-screen.jsx';
import { HubScreen } from './hub/hub-screen.jsx';
import { ParticipantScreen } from './participants/participant-screen.jsx';
import { ParticipantsScreen } from './participants/participants-screen.jsx';
import { AddStaffScreen } from './staff/add-staff-screen.jsx';
import { StaffScreen } from './staff/staff-screen.jsx';
import { StationScreen } from './stations/station-screen.jsx';
import { StationsScreen } from './stations/stations-screen.jsx';
import { TagsScreen } from './tags/tags-screen.jsx';
import { VehiclesScreen } from './vehicles/vehicles-screen.jsx';
import { withEvent } from './with-event.jsx';

export const setupScreens = {
  [ROUTES.newEvent]: NewEventScreen,
  [ROUTES.setup]: withEvent(HubScreen),
  [ROUTES.setupEvent]: withEvent(EditEventScreen),
  [ROUTES.setupStations]: withEvent(StationsScreen),
  [ROUTES.setupStation]: withEvent(StationScreen),
  [ROUTES.setupVehicles]: withEvent(VehiclesScreen),
  [ROUTES.setupStaff]: withEvent(StaffScreen),
  [ROUTES.setupAddStaff]: withEvent(AddStaffScreen),
  [ROUTES.setupParticipants]: withEvent(ParticipantsScreen),
  [ROUTES.setupParticipant]: withEvent(ParticipantScreen),
  [ROUTES.setupTags]: withEvent(TagsScreen),
  [ROUTES.setupChecklists]: withEvent(TemplatesScreen),
  [ROUTES.setupChecklist]: withEvent(TemplateScreen),
};
