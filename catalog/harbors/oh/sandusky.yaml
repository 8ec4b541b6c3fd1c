name: Sandusky

waterways:
  nearshore:
    name: Lake Erie, off Cedar Point
    type: nearshore
    point: [41.51, -82.64]
    zones: [LEZ144, LEZ143]
    windStations: ['45201', SBIO1, HHLO1]
    waveStations: ['45005', '45204']
    shelterFactor: 1
  bay:
    name: Sandusky Bay
    type: bay
    point: [41.475, -82.74]
    zones: [LEZ144, LEZ143]
    windStations: [SBIO1, HHLO1, MRHO1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  huron-river:
    name: Huron River
    type: river
    point: [41.393, -82.552]
    zones: [LEZ144]
    windStations: [HHLO1, MRHO1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  oh-shelby-street-ramp:
    name: Shelby Street Ramp
    kind: ramp
    address: Sandusky, OH 44870
    position: [41.453, -82.725]
    waterways: [bay, nearshore]
  oh-cedar-point-marina:
    name: Cedar Point Marina
    kind: marina
    address: Sandusky, OH 44870
    position: [41.476, -82.683]
    waterways: [bay, nearshore]
  oh-battery-park-marina:
    name: Battery Park Marina
    kind: marina
    address: Sandusky, OH 44870
    position: [41.462, -82.702]
    waterways: [bay, nearshore]
  oh-dempsey-access:
    name: Dempsey Access
    kind: ramp
    address: Marblehead, OH 43440
    position: [41.506, -82.76]
    waterways: [bay, nearshore]
  oh-huron-river-ramp:
    name: Huron River Ramp
    kind: ramp
    address: Huron, OH 44839
    position: [41.39, -82.552]
    waterways: [huron-river, nearshore]
