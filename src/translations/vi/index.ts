import access from './access.json';
import account from './account.json';
import alerts from './alerts.json';
import auth from './auth.json';
import automation from './automation.json';
import cameras from './cameras.json';
import climate from './climate.json';
import commands from './commands.json';
import common from './common.json';
import deviceDetail from './device-detail.json';
import devices from './devices.json';
import energyPolicy from './energy-policy.json';
import energy from './energy.json';
import errors from './errors.json';
import grants from './grants.json';
import groups from './groups.json';
import heatmap from './heatmap.json';
import invitations from './invitations.json';
import notifications from './notifications.json';
import occupancy from './occupancy.json';
import occupant from './occupant.json';
import people from './people.json';
import scenes from './scenes.json';
import schedules from './schedules.json';
import settings from './settings.json';
import sites from './sites.json';
import time from './time.json';
import zones from './zones.json';

export const vi = {
  access,
  account,
  alerts,
  auth,
  automation,
  cameras,
  climate,
  commands,
  common,
  deviceDetail,
  devices,
  energy,
  energyPolicy,
  errors,
  grants,
  groups,
  heatmap,
  invitations,
  notifications,
  occupancy,
  occupant,
  people,
  scenes,
  schedules,
  settings,
  sites,
  time,
  zones,
};
