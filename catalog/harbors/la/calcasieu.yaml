name: Calcasieu Lake

waterways:
  lake:
    name: Calcasieu Lake
    type: bay
    point: [29.92, -93.29]
    zones: [GMZ432]
    windStations: [CAPL1]
    waveStations: []
    shelterFactor: 1
  nearshore:
    name: Gulf, off Calcasieu Pass
    type: nearshore
    point: [29.7, -93.35]
    zones: [GMZ450, GMZ452]
    windStations: [CAPL1, TXPT2]
    waveStations: []
    shelterFactor: 1

launches:
  la-calcasieu-point-landing:
    name: Calcasieu Point Landing
    kind: ramp
    address: Lake Charles, LA 70605
    position: [30.104, -93.306]
    waterways: [lake]
  la-cameron-jetty-ramp:
    name: Cameron Jetty Ramp
    kind: ramp
    address: Cameron, LA 70631
    position: [29.767, -93.342]
    waterways: [nearshore, lake]
