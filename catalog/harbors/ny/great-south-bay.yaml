name: Great South Bay

waterways:
  nearshore:
    name: Atlantic, off Fire Island Inlet
    type: nearshore
    point: [40.59, -73.3]
    zones: [ANZ355, ANZ353]
    windStations: ['44065', '44025']
    waveStations: ['44025', '44065']
    shelterFactor: 1
  bay:
    name: Great South Bay
    type: bay
    point: [40.68, -73.2]
    zones: [ANZ345]
    windStations: ['44069', '44065']
    waveStations: []
    shelterFactor: 1

launches:
  ny-captree-state-park:
    name: Captree State Park
    kind: ramp
    address: Babylon, NY 11702
    position: [40.642, -73.257]
    waterways: [bay, nearshore]
  ny-bay-shore-marina:
    name: Bay Shore Marina
    kind: marina
    address: Bay Shore, NY 11706
    position: [40.712, -73.24]
    waterways: [bay, nearshore]
