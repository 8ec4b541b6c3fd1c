name: Brunswick and the Golden Isles

waterways:
  nearshore:
    name: Atlantic, off St. Simons
    type: nearshore
    point: [31.1, -81.32]
    zones: [AMZ450]
    windStations: ['41008']
    waveStations: ['41112', '41008']
    shelterFactor: 1
  sound:
    name: St. Simons Sound
    type: bay
    point: [31.13, -81.42]
    zones: [AMZ450]
    windStations: ['41008']
    wavesFrom: nearshore
    shelterFactor: 0.7
  mackay:
    name: Mackay and Frederica Rivers
    type: icw
    point: [31.175, -81.423]
    zones: [AMZ450]
    windStations: ['41008']
    wavesFrom: nearshore
    shelterFactor: 0.3
  jekyll-creek:
    name: Jekyll Creek
    type: icw
    point: [31.05, -81.425]
    zones: [AMZ450]
    windStations: ['41008']
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  ga-mackay-river-ramp:
    name: Mackay River Ramp
    kind: ramp
    address: St. Simons Island, GA 31522
    position: [31.17, -81.423]
    waterways: [mackay, sound, nearshore]
  ga-jekyll-creek-ramp:
    name: Jekyll Creek Ramp
    kind: ramp
    address: Jekyll Island, GA 31527
    position: [31.042, -81.422]
    waterways: [jekyll-creek, sound, nearshore]
  ga-morningstar-marina-golden-isles:
    name: Morningstar Marina Golden Isles
    kind: marina
    address: St. Simons Island, GA 31522
    position: [31.167, -81.415]
    waterways: [mackay, sound, nearshore]
  ga-jekyll-harbor-marina:
    name: Jekyll Harbor Marina
    kind: marina
    address: Jekyll Island, GA 31527
    position: [31.046, -81.423]
    waterways: [jekyll-creek, sound, nearshore]
