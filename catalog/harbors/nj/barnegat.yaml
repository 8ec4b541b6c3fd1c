name: Barnegat Bay

waterways:
  nearshore:
    name: Atlantic, off Barnegat Inlet
    type: nearshore
    point: [39.75, -74.05]
    zones: [ANZ451]
    windStations: []
    waveStations: ['44091']
    shelterFactor: 1
  bay:
    name: Barnegat Bay
    type: bay
    point: [39.8, -74.14]
    zones: [ANZ451]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  nj-barnegat-light-ramp:
    name: Barnegat Light Ramp
    kind: ramp
    address: Barnegat Light, NJ 08006
    position: [39.758, -74.111]
    waterways: [bay, nearshore]
  nj-ship-bottom-ramp:
    name: Ship Bottom Ramp
    kind: ramp
    address: Ship Bottom, NJ 08008
    position: [39.652, -74.185]
    waterways: [bay, nearshore]
  nj-forked-river-state-marina:
    name: Forked River State Marina
    kind: marina
    address: Forked River, NJ 08731
    position: [39.835, -74.193]
    waterways: [bay, nearshore]
  nj-key-harbor-marina:
    name: Key Harbor Marina
    kind: marina
    address: Waretown, NJ 08758
    position: [39.772, -74.187]
    waterways: [bay, nearshore]
