name: Biloxi and Gulfport

waterways:
  sound:
    name: Mississippi Sound, off Biloxi
    type: bay
    point: [30.32, -88.95]
    zones: [GMZ532]
    windStations: [PTBM6, WYCM6]
    waveStations: []
    shelterFactor: 1
  back-bay:
    name: Back Bay of Biloxi
    type: bay
    point: [30.417, -88.88]
    zones: [GMZ532]
    windStations: [PTBM6, WYCM6]
    wavesFrom: sound
    shelterFactor: 0.7
  nearshore:
    name: Gulf, off Ship Island
    type: nearshore
    point: [30.16, -88.85]
    zones: [GMZ536, GMZ557]
    windStations: [PTBM6]
    waveStations: ['42357', '42354']
    shelterFactor: 1

launches:
  ms-kuhn-street-ramp:
    name: Kuhn Street Ramp
    kind: ramp
    address: Biloxi, MS 39530
    position: [30.392, -88.873]
    waterways: [sound, back-bay, nearshore]
  ms-ocean-springs-harbor-ramp:
    name: Ocean Springs Harbor Ramp
    kind: ramp
    address: Ocean Springs, MS 39564
    position: [30.403, -88.824]
    waterways: [sound, back-bay, nearshore]
  ms-gulfport-harbor-ramp:
    name: Gulfport Harbor Ramp
    kind: ramp
    address: Gulfport, MS 39501
    position: [30.365, -89.089]
    waterways: [sound, nearshore]
  ms-biloxi-small-craft-harbor:
    name: Biloxi Small Craft Harbor
    kind: marina
    address: Biloxi, MS 39530
    position: [30.392, -88.884]
    waterways: [sound, back-bay, nearshore]
  ms-point-cadet-marina:
    name: Point Cadet Marina
    kind: marina
    address: Biloxi, MS 39530
    position: [30.39, -88.859]
    waterways: [sound, back-bay, nearshore]
