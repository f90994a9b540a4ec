import * as fc from 'fast-check';
import { findNearbyRows } from '../import/matchMosque';
import { buildMosqueIndex, listCandidateRows } from '../import/mosqueIndex';
import type { MosqueRow } from '../input/mosqueTable';

const offset = fc.integer({ min: 0, max: 300 }).map((units) => units / 100_000);
const position = fc.tuple(offset, offset).map(([north, east]) => ({ lat: 21.42 + north, lng: 39.82 + east }));

it('lists every nearby row that a scan of the table finds, in the same order', () => {
  fc.assert(
    fc.property(fc.array(position), position, (positions, origin) => {
      const rows = positions.map((coordinates, index) => ({ ...coordinates, id: `row-${index}` }) as MosqueRow);
      const candidateRows = listCandidateRows(buildMosqueIndex(rows), origin);

      expect(findNearbyRows(candidateRows, origin)).toEqual(findNearbyRows(rows, origin));
    }),
    { seed: 1 },
  );
});
