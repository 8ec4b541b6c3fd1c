# The NDBC stations that the areas refer to, named as the app shows them.
'41117': { name: St. Augustine buoy, kind: buoy, position: [30.0, -81.08] }
'44062': { name: Gooses Reef buoy, kind: buoy, position: [38.56, -76.42] }
'44063': { name: Annapolis buoy, kind: buoy, position: [38.96, -76.45] }
'45005': { name: West Erie buoy, kind: buoy, position: [41.68, -82.4] }
'45201': { name: Erie Islands buoy, kind: buoy, position: [41.6, -82.78] }
'45203': { name: Huron buoy, kind: buoy, position: [41.39, -82.51] }
APAM2: { name: Annapolis gauge, kind: shore, position: [38.98, -76.48] }
HHLO1: { name: Huron Light, kind: shore, position: [41.4, -82.55] }
MRHO1: { name: Marblehead gauge, kind: shore, position: [41.54, -82.73] }
SAUF1: { name: St. Augustine pier, kind: shore, position: [29.86, -81.26] }
SBIO1: { name: South Bass Island, kind: shore, position: [41.63, -82.84] }
TPLM2: { name: Thomas Point Light, kind: shore, position: [38.9, -76.44] }
