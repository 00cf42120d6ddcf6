import type { DocumentDefinition } from '../storage/persistDocument';
import { settingSchemas, type Settings } from './settingsStore';

export const settingsDocument: DocumentDefinition<Settings> = {
  key: 'moonward.settings',
  serialize: (settings) => settings,
  restore: ({ readField }, current) => ({
    timeFormat: readField('timeFormat', settingSchemas.timeFormat, current.timeFormat),
    angleUnit: readField('angleUnit', settingSchemas.angleUnit, current.angleUnit),
    northRef: readField('northRef', settingSchemas.northRef, current.northRef),
    defaultView: readField('defaultView', settingSchemas.defaultView, current.defaultView),
    searchServerUrl: readField('searchServerUrl', settingSchemas.searchServerUrl, null),
  }),
};
