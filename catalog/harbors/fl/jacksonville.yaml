name: Jacksonville

waterways:
  nearshore:
    name: Atlantic, off Mayport
    type: nearshore
    point: [30.4, -81.34]
    zones: [AMZ452]
    windStations: []
    waveStations: ['41112', '41117']
    shelterFactor: 1
  st-johns:
    name: St. Johns River at Mayport
    type: river
    point: [30.39, -81.44]
    zones: [AMZ452]
    windStations: [MYPF1, BLIF1]
    wavesFrom: nearshore
    shelterFactor: 0.5
  icw:
    name: Sisters and Pablo Creeks
    type: icw
    point: [30.33, -81.438]
    zones: [AMZ452]
    windStations: [MYPF1, BLIF1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-mayport-ramp:
    name: Mayport Ramp
    kind: ramp
    address: Jacksonville, FL 32233
    position: [30.397, -81.428]
    waterways: [st-johns, icw, nearshore]
  fl-jim-king-park-at-sisters-creek:
    name: Jim King Park at Sisters Creek
    kind: ramp
    address: Jacksonville, FL 32226
    position: [30.396, -81.459]
    waterways: [icw, st-johns, nearshore]
  fl-mike-mccue-ramp:
    name: Mike McCue Ramp
    kind: ramp
    address: Jacksonville Beach, FL 32250
    position: [30.29, -81.42]
    waterways: [icw, st-johns, nearshore]
    tideStation: '8720267'
  fl-oak-harbor-ramp:
    name: Oak Harbor Ramp
    kind: ramp
    address: Atlantic Beach, FL 32233
    position: [30.356, -81.428]
    waterways: [icw, st-johns, nearshore]
  fl-beach-marine:
    name: Beach Marine
    kind: marina
    address: Jacksonville Beach, FL 32250
    position: [30.289, -81.416]
    waterways: [icw, st-johns, nearshore]
    tideStation: '8720267'
