name: Fort Lauderdale and Pompano

waterways:
  nearshore:
    name: Atlantic, off Port Everglades
    type: nearshore
    point: [26.09, -80.07]
    zones: [AMZ651]
    windStations: [LKWF1, PEGF1]
    waveStations: ['41122']
    shelterFactor: 1
  icw:
    name: ICW at Fort Lauderdale
    type: icw
    point: [26.11, -80.114]
    zones: [AMZ651]
    windStations: [PEGF1, VAKF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  new-river:
    name: New River
    type: river
    point: [26.117, -80.135]
    zones: [AMZ651]
    windStations: [PEGF1, VAKF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  hillsboro-nearshore:
    name: Atlantic, off Hillsboro Inlet
    type: nearshore
    point: [26.25, -80.05]
    zones: [AMZ651, AMZ650]
    windStations: [LKWF1, PEGF1]
    waveStations: ['41122']
    shelterFactor: 1
  pompano-icw:
    name: ICW at Pompano Beach
    type: icw
    point: [26.25, -80.09]
    zones: [AMZ651, AMZ650]
    windStations: [PEGF1, LKWF1]
    wavesFrom: hillsboro-nearshore
    shelterFactor: 0.3

launches:
  fl-coxs-landing:
    name: Cox's Landing
    kind: ramp
    address: Fort Lauderdale, FL 33316
    position: [26.103, -80.123]
    waterways: [icw, new-river, nearshore]
  fl-george-english-park:
    name: George English Park
    kind: ramp
    address: Fort Lauderdale, FL 33304
    position: [26.139, -80.116]
    waterways: [icw, new-river, nearshore]
  fl-cooleys-landing:
    name: Cooley's Landing
    kind: ramp
    address: Fort Lauderdale, FL 33312
    position: [26.117, -80.149]
    waterways: [new-river, icw, nearshore]
  fl-alsdorf-park:
    name: Alsdorf Park
    kind: ramp
    address: Pompano Beach, FL 33062
    position: [26.252, -80.092]
    waterways: [pompano-icw, hillsboro-nearshore]
  fl-bahia-mar:
    name: Bahia Mar
    kind: marina
    address: Fort Lauderdale, FL 33316
    position: [26.113, -80.108]
    waterways: [icw, new-river, nearshore]
