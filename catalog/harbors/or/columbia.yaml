name: Columbia River mouth

waterways:
  nearshore:
    name: Pacific, off the Columbia bar
    type: nearshore
    point: [46.22, -124.17]
    zones: [PZZ251, PZZ210]
    windStations: ['46029']
    waveStations: ['46243', '46029']
    shelterFactor: 1
  estuary:
    name: Lower Columbia River
    type: bay
    point: [46.225, -123.95]
    zones: [PZZ210]
    windStations: ['46029', ASTO3]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  or-hammond-marina-ramp:
    name: Hammond Marina Ramp
    kind: ramp
    address: Hammond, OR 97121
    position: [46.203, -123.952]
    waterways: [estuary, nearshore]
  wa-port-of-ilwaco-ramp:
    name: Port of Ilwaco Ramp
    kind: ramp
    address: Ilwaco, WA 98624
    position: [46.303, -124.037]
    waterways: [estuary, nearshore]
  or-astoria-west-mooring-basin:
    name: Astoria West Mooring Basin
    kind: marina
    address: Astoria, OR 97103
    position: [46.19, -123.856]
    waterways: [estuary, nearshore]
