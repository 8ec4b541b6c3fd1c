name: St. Augustine

waterways:
  nearshore:
    name: Atlantic, off St. Augustine Inlet
    type: nearshore
    point: [29.92, -81.23]
    zones: [AMZ452, AMZ454]
    windStations: [SAUF1]
    waveStations: ['41117']
    shelterFactor: 1
  tolomato:
    name: Tolomato River
    type: icw
    point: [29.945, -81.313]
    zones: [AMZ452, AMZ454]
    windStations: [SAUF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  matanzas:
    name: Matanzas River
    type: icw
    point: [29.86, -81.305]
    zones: [AMZ454, AMZ452]
    windStations: [SAUF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  san-sebastian:
    name: San Sebastian River
    type: river
    point: [29.877, -81.319]
    zones: [AMZ454, AMZ452]
    windStations: [SAUF1]
    wavesFrom: nearshore
    shelterFactor: 0.3
  salt-run:
    name: Salt Run
    type: river
    point: [29.892, -81.288]
    zones: [AMZ454, AMZ452]
    windStations: [SAUF1]
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-vilano-ramp:
    name: Vilano Ramp
    kind: ramp
    address: St. Augustine, FL 32084
    position: [29.912, -81.308]
    waterways: [tolomato, san-sebastian, nearshore]
  fl-lighthouse-park:
    name: Lighthouse Park
    kind: ramp
    address: St. Augustine, FL 32080
    position: [29.886, -81.286]
    waterways: [salt-run, matanzas, nearshore]
  fl-conch-house-marina:
    name: Conch House Marina
    kind: marina
    address: St. Augustine, FL 32080
    position: [29.894, -81.294]
    waterways: [salt-run, matanzas, nearshore]
  fl-st-augustine-municipal-marina:
    name: St. Augustine Municipal Marina
    kind: marina
    address: St. Augustine, FL 32084
    position: [29.892, -81.31]
    waterways: [matanzas, san-sebastian, nearshore]
  fl-camachee-cove-yacht-harbor:
    name: Camachee Cove Yacht Harbor
    kind: marina
    address: St. Augustine, FL 32084
    position: [29.916, -81.309]
    waterways: [tolomato, san-sebastian, nearshore]
  fl-douglas-c-crane-park:
    name: Douglas C. Crane Park
    kind: ramp
    address: St. Augustine, FL 32086
    position: [29.855, -81.312]
    waterways: [matanzas, san-sebastian, nearshore]
  fl-usina-ramp:
    name: Usina Ramp
    kind: ramp
    address: St. Augustine, FL 32084
    position: [29.949, -81.31]
    waterways: [tolomato, nearshore]
  fl-frank-b-butler-park-west:
    name: Frank B. Butler Park West
    kind: ramp
    address: St. Augustine, FL 32080
    position: [29.787, -81.268]
    waterways: [matanzas, nearshore]
