cityId: amsterdam
ticket: {price: 3.40, currency: EUR, year: 2025}
mainStation: {name: Amsterdam Centraal, lat: 52.3783, lng: 4.9009}
airports:
  Schiphol: Schiphol Airport
islands:
  Noord: [
    [52.4200, 4.8500], [52.3950, 4.8880], [52.3815, 4.9000], [52.3805, 4.9130], [52.3800, 4.9600],
    [52.4300, 4.9600],
  ]
lines:
  - name: "52"
    mode: metro
    colour: "#00adef"
    headwayMinutes: 5
    stops: [Noord, Noorderpark, Centraal Station, Rokin, Vijzelgracht, De Pijp, Europaplein, Zuid]
  - name: "54"
    mode: metro
    colour: "#fcfb05"
    headwayMinutes: 5
    termini: [Centraal Station, Gein]
    stops: [
      Centraal Station, Nieuwmarkt, Waterlooplein, Weesperplein, Wibautstraat, Amstelstation,
      Spaklerweg, Van der Madeweg, Duivendrecht, Strandvliet, Bijlmer ArenA,
    ]
  - name: "2"
    mode: tram
    colour: "#00a651"
    headwayMinutes: 7
    termini: [Centraal Station, Nieuw Sloten]
    rideMinutes: 23
    isApproximate: true
    stops: [
      Centraal Station, Nieuwezijds Kolk, Dam, Koningsplein, Prinsengracht, Leidseplein,
      Rijksmuseum, Museumplein, Cornelis Schuytstraat, Amstelveenseweg,
    ]
  - name: "17"
    mode: tram
    colour: "#e30613"
    headwayMinutes: 8
    termini: [Centraal Station, Osdorp]
    rideMinutes: 16
    isApproximate: true
    stops: [
      Centraal Station, Nieuwezijds Kolk, Dam, Westermarkt, Marnixstraat, Elandsgracht,
      Ten Katestraat,
    ]
  - name: "14"
    mode: tram
    colour: "#e6007e"
    headwayMinutes: 10
    termini: [Centraal Station, Javaplein]
    rideMinutes: 17
    isApproximate: true
    stops: [
      Centraal Station, Rokin, Rembrandtplein, Waterlooplein, Artis, Alexanderplein,
      Pontanusstraat,
    ]
  - name: F3
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 6
    rideMinutes: 4
    isApproximate: true
    stops: [Centraal Station, Buiksloterweg]
  - name: F4
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 15
    rideMinutes: 14
    isApproximate: true
    stops: [Centraal Station, NDSM-werf]
  - name: NS
    mode: train
    colour: "#ffc917"
    headwayMinutes: 8
    rideMinutes: 17
    hasSeparateFare: true
    stops: [Centraal Station, Amsterdam Sloterdijk, Amsterdam Lelylaan, Schiphol Airport]
  - name: "22"
    mode: bus
    colour: "#6b7280"
    headwayMinutes: 10
    termini: [Sloterdijk, Muiderpoortstation]
    rideMinutes: 6
    isApproximate: true
    stops: [Centraal Station, Prins Hendrikkade, Kadijksplein]
stations:
  Alexanderplein: [52.3633, 4.9195]
  Amstelstation: [52.3466, 4.9175]
  Amstelveenseweg: [52.3518, 4.8565]
  Amsterdam Lelylaan: [52.3579, 4.8339]
  Amsterdam Sloterdijk: [52.3890, 4.8381]
  Artis: [52.3665, 4.9112]
  Bijlmer ArenA: [52.3119, 4.9474]
  Buiksloterweg: [52.3822, 4.9032]
  Centraal Station: [52.3783, 4.9009]
  Cornelis Schuytstraat: [52.3560, 4.8710]
  Dam: [52.3735, 4.8905]
  De Pijp: [52.3540, 4.8907]
  Duivendrecht: [52.3236, 4.9365]
  Elandsgracht: [52.3688, 4.8772]
  Europaplein: [52.3416, 4.8915]
  Kadijksplein: [52.3703, 4.9120]
  Koningsplein: [52.3677, 4.8892]
  Leidseplein: [52.3638, 4.8820]
  Marnixstraat: [52.3722, 4.8760]
  Museumplein: [52.3585, 4.8790]
  NDSM-werf: [52.4010, 4.8912]
  Nieuwezijds Kolk: [52.3763, 4.8935]
  Nieuwmarkt: [52.3714, 4.9010]
  Noord: [52.4021, 4.9324]
  Noorderpark: [52.3887, 4.9184]
  Pontanusstraat: [52.3660, 4.9285]
  Prinsengracht: [52.3653, 4.8845]
  Prins Hendrikkade: [52.3730, 4.9070]
  Rembrandtplein: [52.3662, 4.8965]
  Rijksmuseum: [52.3610, 4.8830]
  Rokin: [52.3705, 4.8926]
  Schiphol Airport: [52.3088, 4.7615]
  Spaklerweg: [52.3402, 4.9209]
  Strandvliet: [52.3185, 4.9414]
  Ten Katestraat: [52.3655, 4.8670]
  Van der Madeweg: [52.3297, 4.9303]
  Vijzelgracht: [52.3607, 4.8911]
  Waterlooplein: [52.3669, 4.9033]
  Weesperplein: [52.3613, 4.9079]
  Westermarkt: [52.3740, 4.8838]
  Wibautstraat: [52.3545, 4.9120]
  Zuid: [52.3392, 4.8743]
