name: Hilton Head and Port Royal

waterways:
  nearshore:
    name: Atlantic, off Port Royal Sound
    type: nearshore
    point: [32.17, -80.6]
    zones: [AMZ362]
    windStations: ['41033', FPKG1]
    waveStations: ['41067']
    shelterFactor: 1
  port-royal-sound:
    name: Port Royal Sound
    type: bay
    point: [32.28, -80.7]
    zones: [AMZ362]
    windStations: ['41033', FPKG1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  calibogue-sound:
    name: Calibogue Sound
    type: bay
    point: [32.14, -80.83]
    zones: [AMZ362]
    windStations: [FPKG1, '41033']
    wavesFrom: nearshore
    shelterFactor: 0.7
  skull-creek:
    name: Skull Creek
    type: icw
    point: [32.235, -80.765]
    zones: [AMZ362]
    windStations: [FPKG1, '41033']
    wavesFrom: nearshore
    shelterFactor: 0.3
  beaufort-river:
    name: Beaufort River
    type: icw
    point: [32.36, -80.675]
    zones: [AMZ362]
    windStations: ['41033', FPKG1]
    wavesFrom: nearshore
    shelterFactor: 0.5

launches:
  sc-cc-haigh-landing:
    name: C.C. Haigh Landing
    kind: ramp
    address: Hilton Head Island, SC 29926
    position: [32.229, -80.788]
    waterways: [skull-creek, port-royal-sound, calibogue-sound, nearshore]
  sc-port-royal-sands-landing:
    name: Port Royal Sands Landing
    kind: ramp
    address: Port Royal, SC 29935
    position: [32.371, -80.687]
    waterways: [beaufort-river, port-royal-sound, nearshore]
  sc-station-creek-landing:
    name: Station Creek Landing
    kind: ramp
    address: St. Helena Island, SC 29920
    position: [32.321, -80.605]
    waterways: [port-royal-sound, nearshore]
  sc-harbour-town-yacht-basin:
    name: Harbour Town Yacht Basin
    kind: marina
    address: Hilton Head Island, SC 29928
    position: [32.138, -80.812]
    waterways: [calibogue-sound, skull-creek, nearshore]
