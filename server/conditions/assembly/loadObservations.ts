import { getDistanceMi } from '../../../core/distance';
import { requireDefined } from '../../../core/requireDefined';
import type { Observation, Observations } from '../../../core/schemas/conditions';
import type { Station, Waterway } from '../../../core/schemas/launch';
import type { Instant } from '../../../core/schemas/primitives';
import { isExpired } from '../../../core/verdict/age';
import type { FeedReader } from '../cache/feedReader';
import { observationsFeed, type StationReport } from '../feeds/ndbcObservations';

interface StationData {
  station: Observation['station'];
  report: StationReport | undefined;
}

async function loadStationData(
  reader: FeedReader,
  station: Station,
  waterway: Waterway,
): Promise<StationData> {
  const { id, name, kind } = station;
  const distanceMi = Number(getDistanceMi(waterway.point, station).toFixed(1));
  const entry = await reader.read(observationsFeed, id);
  return { station: { id, name, kind, distanceMi }, report: entry?.value };
}

/** Lists every ranked station's unexpired values. The verdict rules choose among them. */
export async function loadObservations(
  reader: FeedReader,
  waterway: Waterway,
  stationsById: ReadonlyMap<string, Station>,
  now: Instant,
): Promise<Observations> {
  const { windStationIds, waveStationIds } = waterway;
  const allStationIds = [...new Set([...windStationIds, ...waveStationIds])];
  const stationData = await Promise.all(
    allStationIds.map((id) =>
      loadStationData(reader, requireDefined(stationsById.get(id), `station ${id}`), waterway),
    ),
  );

  function listObservations(field: keyof Observations, stationIds: string[]): Observation[] {
    return stationIds.flatMap((id) => {
      const data = stationData.find(({ station }) => station.id === id);
      const measurement = data?.report?.[field];
      if (!measurement || isExpired(measurement.observedAt, now)) return [];
      return { ...measurement, station: data.station };
    });
  }

  return {
    windKt: listObservations('windKt', windStationIds),
    gustKt: listObservations('gustKt', windStationIds),
    waveFt: listObservations('waveFt', waveStationIds),
    visibilityNm: listObservations('visibilityNm', windStationIds),
    waterTemperatureF: listObservations('waterTemperatureF', allStationIds),
  };
}
