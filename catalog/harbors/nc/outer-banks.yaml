name: Oregon Inlet and Roanoke Island

waterways:
  nearshore:
    name: Atlantic, off Oregon Inlet
    type: nearshore
    point: [35.79, -75.47]
    zones: [AMZ150, AMZ152]
    windStations: [DUKN7, '41082', ORIN7]
    waveStations: ['44095', '44086']
    shelterFactor: 1
  roanoke-sound:
    name: Roanoke Sound
    type: bay
    point: [35.9, -75.63]
    zones: [AMZ231]
    windStations: [DUKN7, ORIN7]
    waveStations: []
    shelterFactor: 1
  pamlico-sound:
    name: Pamlico Sound
    type: bay
    point: [35.7, -75.62]
    zones: [AMZ135, AMZ231]
    windStations: [DUKN7, HCGN7, ORIN7]
    waveStations: []
    shelterFactor: 1

launches:
  nc-oregon-inlet-ramp:
    name: Oregon Inlet Ramp
    kind: ramp
    address: Nags Head, NC 27959
    position: [35.796, -75.549]
    waterways: [pamlico-sound, roanoke-sound, nearshore]
  nc-washington-baum-bridge-ramp:
    name: Washington Baum Bridge Ramp
    kind: ramp
    address: Manteo, NC 27954
    position: [35.894, -75.638]
    waterways: [roanoke-sound, pamlico-sound, nearshore]
    tideStation: '8652437'
