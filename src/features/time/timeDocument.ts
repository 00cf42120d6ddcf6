import * as z from 'zod/mini';
import { SECOND_MS } from '../../math/durations';
import type { DocumentDefinition } from '../storage/persistDocument';
import type { TimeState } from './timeStore';

export const timeDocument: DocumentDefinition<TimeState> = {
  key: 'moonward.time',
  writeDelayMs: SECOND_MS,
  isChanged: (state, previous) => state.fixedTimeMs !== previous.fixedTimeMs,
  serialize: ({ fixedTimeMs, nowMs }) => ({
    selectedDateTime: new Date(fixedTimeMs ?? nowMs).toISOString(),
    liveTime: fixedTimeMs === null,
  }),
  restore({ readField }, { nowMs }) {
    const selectedDateTime = readField('selectedDateTime', z.iso.datetime(), null);
    const isLive = readField('liveTime', z.boolean(), true);
    return {
      nowMs,
      fixedTimeMs: isLive || !selectedDateTime ? null : Date.parse(selectedDateTime),
    };
  },
};
