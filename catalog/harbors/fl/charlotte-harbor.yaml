name: Charlotte Harbor

waterways:
  nearshore:
    name: Gulf, off Boca Grande Pass
    type: nearshore
    point: [26.71, -82.32]
    zones: [GMZ856]
    windStations: [VENF1]
    waveStations: []
    shelterFactor: 1
  harbor:
    name: Charlotte Harbor
    type: bay
    point: [26.85, -82.11]
    zones: [GMZ836]
    windStations: [VENF1]
    waveStations: []
    shelterFactor: 1
  gasparilla-sound:
    name: Gasparilla Sound
    type: bay
    point: [26.8, -82.25]
    zones: [GMZ836, GMZ856]
    windStations: [VENF1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-laishley-park:
    name: Laishley Park
    kind: ramp
    address: Punta Gorda, FL 33950
    position: [26.939, -82.052]
    waterways: [harbor]
  fl-ponce-de-leon-park:
    name: Ponce de Leon Park
    kind: ramp
    address: Punta Gorda, FL 33950
    position: [26.909, -82.095]
    waterways: [harbor, nearshore]
  fl-port-charlotte-beach-park:
    name: Port Charlotte Beach Park
    kind: ramp
    address: Port Charlotte, FL 33952
    position: [26.963, -82.114]
    waterways: [harbor]
  fl-placida-park:
    name: Placida Park
    kind: ramp
    address: Placida, FL 33946
    position: [26.833, -82.27]
    waterways: [gasparilla-sound, harbor, nearshore]
  fl-burnt-store-marina:
    name: Burnt Store Marina
    kind: marina
    address: Punta Gorda, FL 33955
    position: [26.763, -82.059]
    waterways: [harbor, gasparilla-sound, nearshore]
  fl-fishermens-village-marina:
    name: Fishermen's Village Marina
    kind: marina
    address: Punta Gorda, FL 33950
    position: [26.929, -82.064]
    waterways: [harbor]
