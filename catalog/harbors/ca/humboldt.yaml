name: Humboldt Bay

waterways:
  nearshore:
    name: Pacific, off the Humboldt bar
    type: nearshore
    point: [40.79, -124.28]
    zones: [PZZ450, PZZ410]
    windStations: ['46022']
    waveStations: ['46244', '46022']
    shelterFactor: 1
  bay:
    name: Humboldt Bay
    type: bay
    point: [40.83, -124.13]
    zones: [PZZ415]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  ca-samoa-ramp:
    name: Samoa Ramp
    kind: ramp
    address: Samoa, CA 95564
    position: [40.772, -124.212]
    waterways: [bay, nearshore]
  ca-woodley-island-marina:
    name: Woodley Island Marina
    kind: marina
    address: Eureka, CA 95501
    position: [40.808, -124.163]
    waterways: [bay, nearshore]
  ca-eureka-public-marina:
    name: Eureka Public Marina
    kind: marina
    address: Eureka, CA 95501
    position: [40.803, -124.178]
    waterways: [bay, nearshore]
