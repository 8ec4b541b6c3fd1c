name: Coos Bay

waterways:
  nearshore:
    name: Pacific, off the Coos Bay bar
    type: nearshore
    point: [43.38, -124.4]
    zones: [PZZ350]
    windStations: []
    waveStations: ['46229']
    shelterFactor: 1
  bay:
    name: Coos Bay
    type: bay
    point: [43.38, -124.295]
    zones: [PZZ350]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  or-charleston-marina-ramp:
    name: Charleston Marina Ramp
    kind: ramp
    address: Charleston, OR 97420
    position: [43.347, -124.324]
    waterways: [bay, nearshore]
  or-empire-ramp:
    name: Empire Ramp
    kind: ramp
    address: Coos Bay, OR 97420
    position: [43.393, -124.28]
    waterways: [bay, nearshore]
  or-charleston-marina:
    name: Charleston Marina
    kind: marina
    address: Charleston, OR 97420
    position: [43.346, -124.325]
    waterways: [bay, nearshore]
