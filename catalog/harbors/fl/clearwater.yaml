name: Clearwater and Tarpon Springs

waterways:
  nearshore:
    name: Gulf, off Clearwater Pass
    type: nearshore
    point: [27.97, -82.88]
    zones: [GMZ853]
    windStations: [CWBF1]
    waveStations: ['42098']
    shelterFactor: 1
  harbor:
    name: Clearwater Harbor
    type: icw
    point: [27.975, -82.81]
    zones: [GMZ853]
    windStations: [CWBF1]
    wavesFrom: nearshore
    shelterFactor: 0.5
  st-joseph-sound:
    name: St. Joseph Sound
    type: bay
    point: [28.1, -82.8]
    zones: [GMZ853, GMZ850]
    windStations: [CWBF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  anclote-nearshore:
    name: Gulf, off Anclote Key
    type: nearshore
    point: [28.17, -82.89]
    zones: [GMZ850, GMZ853]
    windStations: [CWBF1]
    waveStations: ['42098']
    shelterFactor: 1
  anclote-river:
    name: Anclote River
    type: river
    point: [28.168, -82.78]
    zones: [GMZ850, GMZ853]
    windStations: [CWBF1]
    wavesFrom: anclote-nearshore
    shelterFactor: 0.3

launches:
  fl-seminole-street-ramp:
    name: Seminole Street Ramp
    kind: ramp
    address: Clearwater, FL 33755
    position: [27.974, -82.803]
    waterways: [harbor, st-joseph-sound, nearshore]
  fl-anclote-river-park:
    name: Anclote River Park
    kind: ramp
    address: Holiday, FL 34691
    position: [28.176, -82.788]
    waterways: [anclote-river, st-joseph-sound, anclote-nearshore]
  fl-craig-park:
    name: Craig Park
    kind: ramp
    address: Tarpon Springs, FL 34689
    position: [28.146, -82.762]
    waterways: [anclote-river, st-joseph-sound, anclote-nearshore]
  fl-dunedin-marina:
    name: Dunedin Marina
    kind: marina
    address: Dunedin, FL 34698
    position: [28.012, -82.793]
    waterways: [st-joseph-sound, harbor, nearshore]
