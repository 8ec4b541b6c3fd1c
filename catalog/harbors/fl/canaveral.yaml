name: Cape Canaveral

waterways:
  nearshore:
    name: Atlantic, off Port Canaveral
    type: nearshore
    point: [28.39, -80.53]
    zones: [AMZ552]
    windStations: ['41009', TRDF1]
    waveStations: ['41113', '41009']
    shelterFactor: 1
  banana-river:
    name: Banana River
    type: bay
    point: [28.39, -80.64]
    zones: [AMZ552]
    windStations: ['41009', TRDF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  indian-river:
    name: Indian River at Cocoa
    type: bay
    point: [28.35, -80.715]
    zones: [AMZ552]
    windStations: ['41009', TRDF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  barge-canal:
    name: Port Canaveral and Barge Canal
    type: icw
    point: [28.41, -80.62]
    zones: [AMZ552]
    windStations: [TRDF1, '41009']
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-rodney-ketcham-park:
    name: Rodney Ketcham Park
    kind: ramp
    address: Cape Canaveral, FL 32920
    position: [28.408, -80.631]
    waterways: [barge-canal, banana-river, nearshore]
  fl-freddie-patrick-park:
    name: Freddie Patrick Park
    kind: ramp
    address: Cape Canaveral, FL 32920
    position: [28.408, -80.596]
    waterways: [nearshore, barge-canal, banana-river]
  fl-kelly-park:
    name: Kelly Park
    kind: ramp
    address: Merritt Island, FL 32952
    position: [28.402, -80.663]
    waterways: [banana-river, barge-canal, nearshore]
  fl-lee-wenner-park:
    name: Lee Wenner Park
    kind: ramp
    address: Cocoa, FL 32922
    position: [28.355, -80.722]
    waterways: [indian-river, barge-canal, banana-river]
    tideStation: '8721604'
  fl-cape-marina:
    name: Cape Marina
    kind: marina
    address: Cape Canaveral, FL 32920
    position: [28.408, -80.627]
    waterways: [barge-canal, banana-river, nearshore]
  fl-cocoa-village-marina:
    name: Cocoa Village Marina
    kind: marina
    address: Cocoa, FL 32922
    position: [28.358, -80.724]
    waterways: [indian-river, barge-canal, banana-river]
    tideStation: '8721604'
