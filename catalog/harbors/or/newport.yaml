name: Newport and Depoe Bay

waterways:
  nearshore:
    name: Pacific, off the Yaquina bar
    type: nearshore
    point: [44.61, -124.13]
    zones: [PZZ253]
    windStations: [NWPO3, '46050']
    waveStations: ['46050']
    shelterFactor: 1
  yaquina-bay:
    name: Yaquina Bay
    type: bay
    point: [44.62, -124.03]
    zones: [PZZ253]
    windStations: [NWPO3]
    waveStations: []
    shelterFactor: 1
  depoe:
    name: Pacific, off Depoe Bay
    type: nearshore
    point: [44.81, -124.11]
    zones: [PZZ252, PZZ253]
    windStations: [NWPO3, '46050']
    waveStations: ['46050']
    shelterFactor: 1

launches:
  or-south-beach-ramp:
    name: South Beach Ramp
    kind: ramp
    address: Newport, OR 97365
    position: [44.623, -124.051]
    waterways: [yaquina-bay, nearshore]
  or-depoe-bay-ramp:
    name: Depoe Bay Ramp
    kind: ramp
    address: Depoe Bay, OR 97341
    position: [44.808, -124.06]
    waterways: [depoe]
  or-south-beach-marina:
    name: South Beach Marina
    kind: marina
    address: Newport, OR 97365
    position: [44.622, -124.053]
    waterways: [yaquina-bay, nearshore]
