name: Buzzards Bay

waterways:
  bay:
    name: Buzzards Bay
    type: bay
    point: [41.55, -70.85]
    zones: [ANZ234]
    windStations: [BUZM3, NBGM3]
    waveStations: ['44085']
    shelterFactor: 1

launches:
  ma-east-rodney-french-ramp:
    name: East Rodney French Ramp
    kind: ramp
    address: New Bedford, MA 02744
    position: [41.611, -70.906]
    waterways: [bay]
  ma-pease-park:
    name: Pease Park
    kind: ramp
    address: Fairhaven, MA 02719
    position: [41.639, -70.907]
    waterways: [bay]
  ma-popes-island-marina:
    name: Pope's Island Marina
    kind: marina
    address: New Bedford, MA 02740
    position: [41.64, -70.913]
    waterways: [bay]
