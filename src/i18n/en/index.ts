import { anchor } from './anchor';
import { chart } from './chart';
import { common } from './common';
import { conditions } from './conditions';
import { departures } from './departures';
import { emergency } from './emergency';
import { goTo } from './goTo';
import { info } from './info';
import { introduction } from './introduction';
import { landmarks } from './landmarks';
import { map } from './map';
import { packUpdate } from './packUpdate';
import { points } from './points';
import { ports } from './ports';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { zones } from './zones';

export const en = {
  anchor,
  chart,
  common,
  conditions,
  departures,
  emergency,
  goTo,
  info,
  introduction,
  landmarks,
  map,
  packUpdate,
  points,
  ports,
  search,
  settings,
  shell,
  zones,
};
