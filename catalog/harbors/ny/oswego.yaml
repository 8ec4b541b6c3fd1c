name: Oswego

waterways:
  lake:
    name: Lake Ontario, off Oswego
    type: nearshore
    point: [43.5, -76.52]
    zones: [LOZ044]
    windStations: ['45190', OSGN6]
    waveStations: ['45215', '45012']
    shelterFactor: 1

launches:
  ny-wrights-landing:
    name: Wright's Landing
    kind: ramp
    address: Oswego, NY 13126
    position: [43.462, -76.519]
    waterways: [lake]
