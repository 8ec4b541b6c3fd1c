name: Ocean City

waterways:
  nearshore:
    name: Atlantic, off Ocean City Inlet
    type: nearshore
    point: [38.32, -75.04]
    zones: [ANZ650]
    windStations: ['44009', OCIM2]
    waveStations: ['44084', '44009']
    shelterFactor: 1
  bay:
    name: Isle of Wight Bay
    type: bay
    point: [38.36, -75.095]
    zones: [ANZ650]
    windStations: [OCIM2, '44009']
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  md-west-ocean-city-ramp:
    name: West Ocean City Ramp
    kind: ramp
    address: Ocean City, MD 21842
    position: [38.328, -75.107]
    waterways: [bay, nearshore]
  md-ocean-city-64th-street-ramp:
    name: Ocean City 64th Street Ramp
    kind: ramp
    address: Ocean City, MD 21842
    position: [38.392, -75.067]
    waterways: [bay, nearshore]
  md-sunset-marina:
    name: Sunset Marina
    kind: marina
    address: Ocean City, MD 21842
    position: [38.329, -75.104]
    waterways: [bay, nearshore]
