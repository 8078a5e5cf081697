import { readPack } from '../../content/pack/readPack';
import type { DeparturesQuery } from '../../contracts/departures';
import { listDepartures } from '../../contracts/listDepartures';

// A process of its own, since TZ takes effect only at the start.
const [packDirectory, queriesJson] = process.argv.slice(2);
const { timetable, utcOffsets } = readPack(packDirectory).content;
const queries: DeparturesQuery[] = JSON.parse(queriesJson);
console.log(JSON.stringify(queries.map((query) => listDepartures([timetable], utcOffsets, query))));
