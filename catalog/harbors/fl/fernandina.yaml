name: Fernandina Beach and Nassau Sound

waterways:
  nearshore:
    name: Atlantic, off Amelia Island
    type: nearshore
    point: [30.68, -81.38]
    zones: [AMZ452, AMZ450]
    windStations: []
    waveStations: ['41112']
    shelterFactor: 1
  amelia:
    name: Amelia River
    type: icw
    point: [30.675, -81.469]
    zones: [AMZ452, AMZ450]
    windStations: [FRDF1, MYPF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  cumberland-sound:
    name: Cumberland Sound
    type: bay
    point: [30.715, -81.47]
    zones: [AMZ450, AMZ452]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7
  nassau-sound:
    name: Nassau Sound
    type: bay
    point: [30.51, -81.45]
    zones: [AMZ452]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-dee-dee-bartels-ramp:
    name: Dee Dee Bartels Ramp
    kind: ramp
    address: Fernandina Beach, FL 32034
    position: [30.696, -81.459]
    waterways: [amelia, cumberland-sound, nearshore]
  fl-fernandina-harbor-marina:
    name: Fernandina Harbor Marina
    kind: marina
    address: Fernandina Beach, FL 32034
    position: [30.671, -81.466]
    waterways: [amelia, cumberland-sound, nearshore]
  fl-sawpit-creek-ramp:
    name: Sawpit Creek Ramp
    kind: ramp
    address: Jacksonville, FL 32226
    position: [30.511, -81.461]
    waterways: [nassau-sound, nearshore]
