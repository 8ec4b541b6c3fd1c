name: Los Angeles and Long Beach

waterways:
  san-pedro-channel:
    name: San Pedro Channel
    type: nearshore
    point: [33.66, -118.22]
    zones: [PZZ655]
    windStations: [AGXC1, PRJC1]
    waveStations: ['46222', '46253']
    shelterFactor: 1
  san-pedro-bay:
    name: San Pedro Bay
    type: bay
    point: [33.74, -118.15]
    zones: [PZZ655]
    windStations: [PRJC1, AGXC1]
    wavesFrom: san-pedro-channel
    shelterFactor: 0.7
  santa-monica-bay:
    name: Santa Monica Bay
    type: nearshore
    point: [33.93, -118.51]
    zones: [PZZ655]
    windStations: [ICAC1, '46025']
    waveStations: ['46221', '46025']
    shelterFactor: 1

launches:
  ca-davies-launch-ramp:
    name: Davies Launch Ramp
    kind: ramp
    address: Long Beach, CA 90803
    position: [33.757, -118.116]
    waterways: [san-pedro-bay, san-pedro-channel]
  ca-south-shore-launch-ramp:
    name: South Shore Launch Ramp
    kind: ramp
    address: Long Beach, CA 90802
    position: [33.759, -118.201]
    waterways: [san-pedro-bay, san-pedro-channel]
  ca-cabrillo-beach-ramp:
    name: Cabrillo Beach Ramp
    kind: ramp
    address: San Pedro, CA 90731
    position: [33.713, -118.284]
    waterways: [san-pedro-bay, san-pedro-channel]
  ca-marina-del-rey-launch-ramp:
    name: Marina del Rey Launch Ramp
    kind: ramp
    address: Marina del Rey, CA 90292
    position: [33.977, -118.442]
    waterways: [santa-monica-bay]
  ca-alamitos-bay-marina:
    name: Alamitos Bay Marina
    kind: marina
    address: Long Beach, CA 90803
    position: [33.752, -118.113]
    waterways: [san-pedro-bay, san-pedro-channel]
  ca-king-harbor-marina:
    name: King Harbor Marina
    kind: marina
    address: Redondo Beach, CA 90277
    position: [33.846, -118.396]
    waterways: [santa-monica-bay]
