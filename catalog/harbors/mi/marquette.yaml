name: Marquette

waterways:
  lake:
    name: Lake Superior, off Marquette
    type: nearshore
    point: [46.57, -87.33]
    zones: [LSZ248, LSZ249]
    windStations: [MCGM4, BIGM4]
    waveStations: ['45211']
    shelterFactor: 1

launches:
  mi-cinder-pond-marina:
    name: Cinder Pond Marina
    kind: marina
    address: Marquette, MI 49855
    position: [46.544, -87.385]
    waterways: [lake]
  mi-presque-isle-marina:
    name: Presque Isle Marina
    kind: marina
    address: Marquette, MI 49855
    position: [46.582, -87.385]
    waterways: [lake]
