import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from './temporaryDirectory';
import { readFwcRamps } from '../../catalog/sources/fwcRamps';
import { readMarineZones } from '../../catalog/sources/marineZones';
import { readNdbcStations } from '../../catalog/sources/ndbcStations';
import { readOsmMarinas, readOsmSlipways } from '../../catalog/sources/osmSites';
import { readUsgsRamps } from '../../catalog/sources/usgsRamps';

const USGS_HEADER = 'Latitude,Longitude,AccessName,OriginalWB,Type';

describe('source readers', () => {
  it('reads a USGS row after a byte order mark, with bare quotes and a blank water name', async () => {
    const directory = await createTemporaryDirectory({
      'Boatramps.csv': `\uFEFF${USGS_HEADER}\n30.5,-81.5,Al "Bud" Ramp, ,Semi-Private\n`,
    });

    expect(await readUsgsRamps(directory)).toEqual([
      { lat: 30.5, lon: -81.5, name: 'Al "Bud" Ramp', waterName: '', isPublic: false },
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
      { id: '7', lat: 30.5, lon: -81.5, tags: { name: 'Test Marina' } },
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
    ['Boatramps.csv', '0.Latitude', readUsgsRamps, `${USGS_HEADER}\n,-81,Ramp,Bay,Public\n`],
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
