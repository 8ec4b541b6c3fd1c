name: San Diego

waterways:
  nearshore:
    name: Pacific, off Point Loma
    type: nearshore
    point: [32.7, -117.3]
    zones: [PZZ740]
    windStations: [LJPC1, LJAC1]
    waveStations: ['46232', '46258']
    shelterFactor: 1
  bay:
    name: San Diego Bay
    type: bay
    point: [32.7, -117.17]
    zones: [PZZ740]
    windStations: []
    waveStations: []
    shelterFactor: 1
  mission-bay:
    name: Mission Bay
    type: bay
    point: [32.778, -117.235]
    zones: [PZZ740]
    windStations: [LJPC1, LJAC1]
    waveStations: []
    shelterFactor: 1

launches:
  ca-shelter-island-ramp:
    name: Shelter Island Ramp
    kind: ramp
    address: San Diego, CA 92106
    position: [32.715, -117.223]
    waterways: [bay, nearshore]
  ca-dana-landing-ramp:
    name: Dana Landing Ramp
    kind: ramp
    address: San Diego, CA 92109
    position: [32.767, -117.235]
    waterways: [mission-bay, nearshore]
  ca-south-shores-ramp:
    name: South Shores Ramp
    kind: ramp
    address: San Diego, CA 92109
    position: [32.764, -117.218]
    waterways: [mission-bay, nearshore]
  ca-glorietta-bay-ramp:
    name: Glorietta Bay Ramp
    kind: ramp
    address: Coronado, CA 92118
    position: [32.676, -117.169]
    waterways: [bay, nearshore]
  ca-chula-vista-bayfront-ramp:
    name: Chula Vista Bayfront Ramp
    kind: ramp
    address: Chula Vista, CA 91910
    position: [32.621, -117.103]
    waterways: [bay]
  ca-cabrillo-isle-marina:
    name: Cabrillo Isle Marina
    kind: marina
    address: San Diego, CA 92101
    position: [32.726, -117.201]
    waterways: [bay, nearshore]
