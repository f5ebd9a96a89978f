cityId: barcelona
ticket: {price: 2.65, currency: EUR, year: 2025}
mainStation: {name: Barcelona Sants, lat: 41.3807, lng: 2.1407}
airports:
  El Prat: Aeroport T1
separateFareStations: [Aeroport T1, Aeroport T2]
lines:
  - name: L1
    mode: metro
    colour: "#c8102e"
    headwayMinutes: 4
    termini: [Hospital de Bellvitge, Fondo]
    stops: [
      Torrassa, Santa Eulàlia, Mercat Nou, Plaça de Sants, Hostafrancs, Espanya, Rocafort, Urgell,
      Universitat, Catalunya, Urquinaona, Arc de Triomf, Marina, Glòries, El Clot,
    ]
  - name: L2
    mode: metro
    colour: "#93328e"
    headwayMinutes: 4
    termini: ["Paral·lel", Badalona Pompeu Fabra]
    stops: [
      "Paral·lel", Sant Antoni, Universitat, Passeig de Gràcia, Tetuan, Monumental,
      Sagrada Família, Encants, El Clot,
    ]
  - name: L3
    mode: metro
    colour: "#43b02a"
    headwayMinutes: 4
    termini: [Trinitat Nova, Zona Universitària]
    stops: [
      Mundet, Montbau, "Vall d’Hebron | Sant Genís", Penitents, Vallcarca, Lesseps, Fontana,
      Diagonal / Provença, Passeig de Gràcia, Catalunya, Liceu, "La Rambla | Drassanes",
      "Paral·lel", El Poble-sec, Espanya, Tarragona, Sants Estació, Plaça del Centre, les Corts,
      Maria Cristina, Palau Reial, Zona Universitària,
    ]
  - name: L4
    mode: metro
    colour: "#f2a900"
    headwayMinutes: 4
    termini: [La Pau, Trinitat Nova]
    stops: [
      Selva de Mar, Poblenou, Llacuna, Bogatell, "Ciutadella | Vila Olímpica", Barceloneta,
      Jaume I, Urquinaona, Passeig de Gràcia, Girona, Verdaguer, Joanic, Alfons X,
      "Guinardó | Hospital de Sant Pau",
    ]
  - name: L5
    mode: metro
    colour: "#0072ce"
    headwayMinutes: 4
    termini: [Cornellà Centre, "Vall d’Hebron | Sant Genís"]
    stops: [
      Collblanc, Badal, Plaça de Sants, Sants Estació, Entença, Hospital Clínic,
      Diagonal / Provença, Verdaguer, Sagrada Família, "Sant Pau | Dos de Maig", Camp de l'Arpa,
      La Sagrera, "Congrés | Indians", Maragall, Virrei Amat, Vilapicina, Horta, el Carmel,
    ]
  - name: L7
    mode: metro
    colour: "#b2600b"
    headwayMinutes: 6
    stops: [
      Catalunya, Diagonal / Provença, Gràcia, Plaça Molina, Pàdua, El Putxet, Avinguda Tibidabo,
    ]
  - name: L12
    mode: metro
    colour: "#b2aed3"
    headwayMinutes: 6
    stops: [Reina Elisenda, Sarrià]
  - name: L9S
    mode: metro
    colour: "#fe5000"
    headwayMinutes: 7
    stops: [
      Aeroport T1, Aeroport T2, Mas Blau, Parc Nou, Cèntric, El Prat Estació, Les Moreres,
      Mercabarna, Parc Logístic, Fira, "Europa | Fira", Can Tries - Gornal, Torrassa, Collblanc,
      Zona Universitària,
    ]
  - name: R2 Nord
    mode: train
    colour: "#009640"
    headwayMinutes: 30
    termini: [Aeroport, Sant Celoni]
    rideMinutes: 26
    hasSeparateFare: true
    isApproximate: true
    stops: [Aeroport T2, El Prat de Llobregat, Bellvitge, Sants Estació, Passeig de Gràcia]
  - name: Aerobús
    mode: bus
    colour: "#0098d8"
    headwayMinutes: 7
    rideMinutes: 35
    hasSeparateFare: true
    isApproximate: true
    stops: [Aeroport T1, Espanya, Urgell, Universitat, Catalunya]
  - name: Funicular de Montjuïc
    mode: funicular
    colour: "#004c38"
    headwayMinutes: 10
    rideMinutes: 2
    isApproximate: true
    stops: ["Paral·lel", Parc de Montjuïc]
  - name: "150"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 15
    rideMinutes: 20
    isApproximate: true
    stops: [Espanya, Poble Espanyol, Estadi Olímpic, Parc de Montjuïc, Castell de Montjuïc]
  - name: S1
    mode: train
    colour: "#ef7900"
    headwayMinutes: 6
    termini: [Pl. Catalunya, Terrassa]
    rideMinutes: 14
    isApproximate: true
    stops: [Catalunya, Diagonal / Provença, Gràcia, Sarrià, Peu del Funicular]
  - name: Funicular de Vallvidrera
    mode: funicular
    colour: "#0a57a3"
    headwayMinutes: 6
    rideMinutes: 3
    isApproximate: true
    stops: [Peu del Funicular, Vallvidrera Superior]
  - name: "111"
    mode: bus
    colour: "#e2001a"
    headwayMinutes: 30
    rideMinutes: 8
    isApproximate: true
    stops: [Vallvidrera Superior, Tibidabo]
  - name: S8
    mode: train
    colour: "#49c0de"
    headwayMinutes: 15
    termini: [Pl. Espanya, Martorell]
    rideMinutes: 23
    isApproximate: true
    stops: [Espanya, Sant Boi, Colònia Güell]
stations:
  Aeroport T1: [41.2882, 2.0710]
  Aeroport T2: [41.3038, 2.0731]
  Alfons X: [41.4121, 2.1655]
  Arc de Triomf: [41.3922, 2.1809]
  Avinguda Tibidabo: [41.4095, 2.1372]
  Badal: [41.3756, 2.1279]
  Barceloneta: [41.3821, 2.1854]
  Bellvitge: [41.3547, 2.1155]
  Bogatell: [41.3952, 2.1921]
  Camp de l'Arpa: [41.4147, 2.1810]
  Can Tries - Gornal: [41.3608, 2.1182]
  Castell de Montjuïc: [41.3645, 2.1665]
  Catalunya: [41.3866, 2.1692]
  Cèntric: [41.3218, 2.0936]
  "Ciutadella | Vila Olímpica": [41.3871, 2.1931]
  Collblanc: [41.3758, 2.1186]
  Colònia Güell: [41.3645, 2.0315]
  "Congrés | Indians": [41.4234, 2.1813]
  Diagonal / Provença: [41.3944, 2.1589]
  el Carmel: [41.4244, 2.1551]
  El Clot: [41.4102, 2.1868]
  El Poble-sec: [41.3750, 2.1606]
  El Prat de Llobregat: [41.3312, 2.0903]
  El Prat Estació: [41.3317, 2.0901]
  El Putxet: [41.4058, 2.1391]
  Encants: [41.4071, 2.1825]
  Entença: [41.3840, 2.1450]
  Espanya: [41.3749, 2.1496]
  Estadi Olímpic: [41.3660, 2.1555]
  "Europa | Fira": [41.3573, 2.1255]
  Fira: [41.3519, 2.1306]
  Fontana: [41.4020, 2.1530]
  Girona: [41.3950, 2.1709]
  Glòries: [41.4022, 2.1875]
  Gràcia: [41.3994, 2.1524]
  "Guinardó | Hospital de Sant Pau": [41.4161, 2.1741]
  Horta: [41.4297, 2.1603]
  Hospital Clínic: [41.3885, 2.1509]
  Hostafrancs: [41.3752, 2.1434]
  Jaume I: [41.3840, 2.1787]
  Joanic: [41.4063, 2.1632]
  "La Rambla | Drassanes": [41.3767, 2.1758]
  La Sagrera: [41.4214, 2.1868]
  les Corts: [41.3841, 2.1309]
  Les Moreres: [41.3290, 2.1031]
  Lesseps: [41.4060, 2.1502]
  Liceu: [41.3814, 2.1731]
  Llacuna: [41.3994, 2.1976]
  Maragall: [41.4241, 2.1770]
  Maria Cristina: [41.3879, 2.1262]
  Marina: [41.3950, 2.1862]
  Mas Blau: [41.3113, 2.0734]
  Mercabarna: [41.3336, 2.1113]
  Mercat Nou: [41.3730, 2.1335]
  Montbau: [41.4306, 2.1450]
  Monumental: [41.4004, 2.1796]
  Mundet: [41.4356, 2.1484]
  Pàdua: [41.4033, 2.1430]
  Palau Reial: [41.3858, 2.1179]
  "Paral·lel": [41.3749, 2.1693]
  Parc de Montjuïc: [41.3688, 2.1632]
  Parc Logístic: [41.3418, 2.1280]
  Parc Nou: [41.3167, 2.0874]
  Passeig de Gràcia: [41.3903, 2.1672]
  Penitents: [41.4178, 2.1411]
  Peu del Funicular: [41.4092, 2.1112]
  Plaça del Centre: [41.3819, 2.1358]
  Plaça de Sants: [41.3755, 2.1366]
  Plaça Molina: [41.4012, 2.1473]
  Poble Espanyol: [41.3695, 2.1470]
  Poblenou: [41.4037, 2.2033]
  Reina Elisenda: [41.3988, 2.1190]
  Rocafort: [41.3792, 2.1546]
  Sagrada Família: [41.4040, 2.1745]
  Santa Eulàlia: [41.3688, 2.1286]
  Sant Antoni: [41.3798, 2.1633]
  Sant Boi: [41.3484, 2.0430]
  "Sant Pau | Dos de Maig": [41.4107, 2.1760]
  Sants Estació: [41.3807, 2.1407]
  Sarrià: [41.3986, 2.1255]
  Selva de Mar: [41.4080, 2.2092]
  Tarragona: [41.3785, 2.1453]
  Tetuan: [41.3948, 2.1755]
  Tibidabo: [41.4220, 2.1195]
  Torrassa: [41.3682, 2.1161]
  Universitat: [41.3852, 2.1640]
  Urgell: [41.3825, 2.1589]
  Urquinaona: [41.3888, 2.1739]
  Vallcarca: [41.4119, 2.1445]
  "Vall d’Hebron | Sant Genís": [41.4249, 2.1424]
  Vallvidrera Superior: [41.4143, 2.1055]
  Verdaguer: [41.3996, 2.1675]
  Vilapicina: [41.4304, 2.1682]
  Virrei Amat: [41.4296, 2.1750]
  Zona Universitària: [41.3841, 2.1115]
