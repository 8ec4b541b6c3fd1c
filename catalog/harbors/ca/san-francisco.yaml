name: San Francisco Bay

waterways:
  central-bay:
    name: Central San Francisco Bay
    type: bay
    point: [37.85, -122.39]
    zones: [PZZ530, PZZ531]
    windStations: []
    waveStations: []
    shelterFactor: 1
  nearshore:
    name: Pacific, off the Golden Gate
    type: nearshore
    point: [37.78, -122.6]
    zones: [PZZ545]
    windStations: ['46026']
    waveStations: ['46237', '46026']
    shelterFactor: 1
  south-bay:
    name: South San Francisco Bay
    type: bay
    point: [37.68, -122.29]
    zones: [PZZ531]
    windStations: []
    waveStations: []
    shelterFactor: 1

launches:
  ca-berkeley-marina-ramp:
    name: Berkeley Marina Ramp
    kind: ramp
    address: Berkeley, CA 94710
    position: [37.868, -122.317]
    waterways: [central-bay, nearshore]
  ca-richmond-marina-bay-ramp:
    name: Richmond Marina Bay Ramp
    kind: ramp
    address: Richmond, CA 94804
    position: [37.914, -122.354]
    waterways: [central-bay, nearshore]
  ca-encinal-ramp:
    name: Encinal Ramp
    kind: ramp
    address: Alameda, CA 94501
    position: [37.769, -122.291]
    waterways: [south-bay, central-bay]
  ca-oyster-point-ramp:
    name: Oyster Point Ramp
    kind: ramp
    address: South San Francisco, CA 94080
    position: [37.663, -122.379]
    waterways: [south-bay, central-bay]
  ca-san-francisco-marina:
    name: San Francisco Marina
    kind: marina
    address: San Francisco, CA 94123
    position: [37.807, -122.444]
    waterways: [central-bay, nearshore]
  ca-south-beach-harbor:
    name: South Beach Harbor
    kind: marina
    address: San Francisco, CA 94107
    position: [37.78, -122.386]
    waterways: [south-bay, central-bay]
  ca-coyote-point-marina:
    name: Coyote Point Marina
    kind: marina
    address: San Mateo, CA 94401
    position: [37.589, -122.317]
    waterways: [south-bay]
