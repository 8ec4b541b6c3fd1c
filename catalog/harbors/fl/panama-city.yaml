name: Panama City

waterways:
  nearshore:
    name: Gulf, off St. Andrews Pass
    type: nearshore
    point: [30.09, -85.76]
    zones: [GMZ751]
    windStations: [PCBF1, PACF1]
    waveStations: []
    shelterFactor: 1
  bay:
    name: St. Andrew Bay
    type: bay
    point: [30.15, -85.7]
    zones: [GMZ735]
    windStations: [PCBF1, PACF1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-st-andrews-state-park:
    name: St. Andrews State Park
    kind: ramp
    address: Panama City Beach, FL 32408
    position: [30.133, -85.731]
    waterways: [bay, nearshore]
  fl-carl-gray-park:
    name: Carl Gray Park
    kind: ramp
    address: Panama City, FL 32401
    position: [30.187, -85.731]
    waterways: [bay, nearshore]
  fl-st-andrews-marina:
    name: St. Andrews Marina
    kind: marina
    address: Panama City, FL 32401
    position: [30.168, -85.703]
    waterways: [bay, nearshore]
    tideStation: '8729108'
