import auth from './en/auth.json';
import commands from './en/commands.json';
import common from './en/common.json';
import devices from './en/devices.json';
import errors from './en/errors.json';
import settings from './en/settings.json';
import sites from './en/sites.json';
import time from './en/time.json';
import zones from './en/zones.json';

export const resources = {
  en: { translation: { auth, commands, common, devices, errors, settings, sites, time, zones } },
};
