import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from './temporaryDirectory';
import { readFwcRamps } from '../../catalog/sources/fwcRamps';
import { readMarineZones } from '../../catalog/sources/marineZones';
import { readLatestObservations } from '../../catalog/sources/ndbcObservations';
import { readNdbcStations } from '../../catalog/sources/ndbcStations';
import { readOsmMarinas, readOsmSlipways } from '../../catalog/sources/osmSites';
import { readUsgsRamps } from '../../catalog/sources/usgsRamps';

const USGS_HEADER = 'Latitude,Longitude,AccessName,OriginalWB,Type,State';
const USGS_FILE = `${USGS_HEADER}\n30.5,-81.5,Peña Park,Heron Bay,Public,Florida\n`;

describe('source readers', () => {
  it.each([
    ['CRLF line ends', USGS_FILE.replaceAll('\n', '\r\n')],
    ['semicolons and decimal commas', USGS_FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', USGS_FILE.replaceAll(',', '\t')],
    ['a title row', `Boat ramps,,,,,\n\n${USGS_FILE}`],
    ['empty rows', `${USGS_FILE}\n,,,,,\n`],
    ['spaces around values', USGS_FILE.replaceAll(',', ' , ')],
    [
      'upper-case headings and type',
      USGS_FILE.replace(/^.*|Public/g, (text) => text.toUpperCase()),
    ],
  ])('reads a USGS file with %s', async (_variant, content) => {
    const directory = await createTemporaryDirectory({ 'Boatramps.csv': content });

    expect(await readUsgsRamps(directory)).toEqual([
      {
        lat: 30.5,
        lon: -81.5,
        name: 'Peña Park',
        waterName: 'Heron Bay',
        stateName: 'Florida',
        isPublic: true,
      },
    ]);
  });

  it('reads GeoJSON with a byte order mark, a numeric tag and no geometry', async () => {
    const features = [{ geometry: null, properties: { 'addr:postcode': 32080 } }];
    const directory = await createTemporaryDirectory({
      'osm-marinas.geojson': `\uFEFF${JSON.stringify({ features })}`,
    });

    expect(await readOsmMarinas(directory)).toEqual([{ tags: { 'addr:postcode': '32080' } }]);
  });

  it('reads which sensors each NDBC station reported', async () => {
    const directory = await createTemporaryDirectory({
      'latest_obs.txt': '#STN WSPD WVHT\r\n#text m/s m\r\n41999 0.0 MM\r\n',
    });

    expect(await readLatestObservations(directory)).toEqual([
      { id: '41999', hasWind: true, hasWaves: false },
    ]);
  });

  it('reads a USGS row after a byte order mark, with bare quotes and a blank water name', async () => {
    const directory = await createTemporaryDirectory({
      'Boatramps.csv': `\uFEFF${USGS_HEADER}\n30.5,-81.5,Al "Bud" Ramp, ,Semi-Private,Florida\n`,
    });

    expect(await readUsgsRamps(directory)).toEqual([
      {
        lat: 30.5,
        lon: -81.5,
        name: 'Al "Bud" Ramp',
        waterName: '',
        stateName: 'Florida',
        isPublic: false,
      },
    ]);
  });

  it('reduces an OpenStreetMap polygon to its center', async () => {
    const ring = [
      [-82, 30],
      [-81, 30],
      [-81, 31],
      [-82, 30],
    ];
    const geometry = { type: 'Polygon', coordinates: [ring] };
    const features = [{ id: 7, geometry, properties: { name: 'Test Marina' } }];
    const directory = await createTemporaryDirectory({
      'osm-marinas.geojson': JSON.stringify({ features }),
    });

    expect(await readOsmMarinas(directory)).toEqual([
      { lat: 30.5, lon: -81.5, tags: { name: 'Test Marina' } },
    ]);
  });

  it('converts NDBC station ids to upper case', async () => {
    const directory = await createTemporaryDirectory({
      'activestations.xml':
        '<stations><station id="pier1" lat="30" lon="-81" name="Pier" type="fixed"/></stations>',
    });

    expect(await readNdbcStations(directory)).toEqual([
      { id: 'PIER1', lat: 30, lon: -81, name: 'Pier', type: 'fixed' },
    ]);
  });

  it.each([
    ['Boatramps.csv', 'Line 2: Latitude', readUsgsRamps, USGS_FILE.replace('30.5', 'n/a')],
    ['Boatramps.csv', 'Line 2: Type', readUsgsRamps, USGS_FILE.replace('Public', 'Open')],
    ['Boatramps.csv', 'Missing column Type', readUsgsRamps, USGS_FILE.replace('Type', 'Kind')],
    ['Boatramps.csv', 'Expected at least one row', readUsgsRamps, USGS_HEADER],
    [
      'Boatramps.csv',
      'The encoded data was not valid for encoding utf-8',
      readUsgsRamps,
      Buffer.from(USGS_FILE, 'latin1'),
    ],
    ['osm-marinas.geojson', 'features: Expected at least one', readOsmMarinas, '{"features":[]}'],
    ['latest_obs.txt', 'Expected a header line', readLatestObservations, '<html>Not found</html>'],
    ['fwc-boat-ramps.geojson', 'features', readFwcRamps, '{"error":{"code":400}}'],
    ['osm-slipways.geojson', 'Unexpected end of JSON', readOsmSlipways, '{"features":['],
    ['activestations.xml', 'stations', readNdbcStations, '<html>Not found</html>'],
    ['mz.zip', 'invalid zip data', readMarineZones, '<html>Not found</html>'],
    ['mz.zip', 'Missing .shp file', readMarineZones, zipSync({ 'mz.txt': new Uint8Array(1) })],
  ])('names the unreadable file %s and the cause "%s"', async (name, cause, read, content) => {
    const directory = await createTemporaryDirectory({ [name]: content });

    await expect(read(directory)).rejects.toThrow(`${name}: ${cause}`);
  });

  it('names the pattern of a missing file', async () => {
    await expect(readMarineZones(await createTemporaryDirectory())).rejects.toThrow(
      /Expected one file matching .*mz.*, found none/,
    );
  });

  it('rejects two releases of the same file', async () => {
    const directory = await createTemporaryDirectory({ 'mz01ja25.zip': '', 'mz01ja26.zip': '' });

    await expect(readMarineZones(directory)).rejects.toThrow('found mz01ja25.zip, mz01ja26.zip');
  });
});
