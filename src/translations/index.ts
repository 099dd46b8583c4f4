import access from './en/access.json';
import alerts from './en/alerts.json';
import auth from './en/auth.json';
import automation from './en/automation.json';
import cameras from './en/cameras.json';
import climate from './en/climate.json';
import commands from './en/commands.json';
import common from './en/common.json';
import devices from './en/devices.json';
import energyPolicy from './en/energy-policy.json';
import energy from './en/energy.json';
import errors from './en/errors.json';
import grants from './en/grants.json';
import groups from './en/groups.json';
import heatmap from './en/heatmap.json';
import invitations from './en/invitations.json';
import notifications from './en/notifications.json';
import occupancy from './en/occupancy.json';
import occupant from './en/occupant.json';
import people from './en/people.json';
import scenes from './en/scenes.json';
import schedules from './en/schedules.json';
import settings from './en/settings.json';
import sites from './en/sites.json';
import time from './en/time.json';
import zones from './en/zones.json';

export const resources = {
  en: {
    translation: {
      access,
      alerts,
      auth,
      automation,
      cameras,
      climate,
      commands,
      common,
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
    },
  },
};
