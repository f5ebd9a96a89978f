- id: fussen-neuschwanstein
  subject: Neuschwanstein Castle (Schwangau)
  author: cameralends
  licence: CC0-1.0

- id: rome-colosseum
  subject: Colosseum
  author: Urse Ovidiu
  licence: Public Domain

- id: paris-eiffel-tower
  subject: Eiffel Tower
  author: Tognopop
  licence: Public Domain

- id: berlin-brandenburg-gate
  subject: Brandenburg Gate
  author: Evans1551
  licence: Public Domain

- id: avignon-palais-des-papes
  subject: Palais des Papes
  author: Tognopop
  licence: CC0-1.0

- id: chenonceaux-chateau
  subject: Château de Chenonceau
  author: Alf van Beem
  licence: Public Domain

- id: mont-saint-michel
  subject: Mont-Saint-Michel
  author: Ali Sabbagh
  licence: CC0-1.0
