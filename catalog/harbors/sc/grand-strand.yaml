name: Murrells Inlet and Little River

waterways:
  murrells-nearshore:
    name: Atlantic, off Murrells Inlet
    type: nearshore
    point: [33.49, -79.01]
    zones: [AMZ256, AMZ254]
    windStations: [MROS1, '41024']
    waveStations: [SSBN7]
    shelterFactor: 1
  murrells-inlet:
    name: Murrells Inlet creeks
    type: river
    point: [33.55, -79.03]
    zones: [AMZ256, AMZ254]
    windStations: [MROS1, '41024']
    wavesFrom: murrells-nearshore
    shelterFactor: 0.3
  little-river-nearshore:
    name: Atlantic, off Little River Inlet
    type: nearshore
    point: [33.81, -78.55]
    zones: [AMZ254, AMZ252]
    windStations: ['41024', MROS1]
    waveStations: [SSBN7]
    shelterFactor: 1
  little-river:
    name: ICW at Little River
    type: icw
    point: [33.865, -78.62]
    zones: [AMZ254, AMZ252]
    windStations: ['41024', MROS1]
    wavesFrom: little-river-nearshore
    shelterFactor: 0.3

launches:
  sc-murrells-inlet-landing:
    name: Murrells Inlet Landing
    kind: ramp
    address: Murrells Inlet, SC 29576
    position: [33.555, -79.034]
    waterways: [murrells-inlet, murrells-nearshore]
  sc-johnny-causey-landing:
    name: Johnny Causey Landing
    kind: ramp
    address: North Myrtle Beach, SC 29582
    position: [33.853, -78.654]
    waterways: [little-river, little-river-nearshore]
  sc-cricket-cove-marina:
    name: Cricket Cove Marina
    kind: marina
    address: Little River, SC 29566
    position: [33.865, -78.621]
    waterways: [little-river, little-river-nearshore]
