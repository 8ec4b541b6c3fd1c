name: Port Clinton and the Islands

waterways:
  lake:
    name: Lake Erie, off Catawba Island
    type: nearshore
    point: [41.6, -82.88]
    zones: [LEZ143, LEZ144]
    windStations: [SBIO1, '45201', '45202']
    waveStations: ['45201', '45005']
    shelterFactor: 1

launches:
  oh-catawba-island-state-park:
    name: Catawba Island State Park
    kind: ramp
    address: Port Clinton, OH 43452
    position: [41.574, -82.857]
    waterways: [lake]
  oh-mazurik-access:
    name: Mazurik Access
    kind: ramp
    address: Marblehead, OH 43440
    position: [41.543, -82.765]
    waterways: [lake]
