cityId: istanbul
ticket: {price: 27, currency: TRY, year: 2025}
mainStation: {name: Sirkeci, lat: 41.0150, lng: 28.9760}
otherStations:
  - name: Halkalı
    lat: 41.0181
    lng: 28.7664
    nightTrainCityIds: [sofia, plovdiv]
  - name: Söğütlüçeşme
    lat: 40.9906
    lng: 29.0378
    dayTrainCityIds: [ankara]
airports:
  Istanbul: İstanbul Havalimanı
  Sabiha Gökçen: Sabiha Gökçen Havalimanı
islands:
  Asia: [
    [40.8500, 29.0000], [41.0200, 28.9990], [41.0300, 29.0100], [41.0450, 29.0330],
    [41.0600, 29.0480], [41.0850, 29.0620], [41.1200, 29.0850], [41.1200, 29.4500],
    [40.8500, 29.4500],
  ]
lines:
  - name: M2
    mode: metro
    colour: "#009a4c"
    headwayMinutes: 5
    termini: [Hacıosman, Yenikapı]
    stops: [Levent, Gayrettepe, Şişli, Osmanbey, Taksim, Şişhane, Haliç, Vezneciler, Yenikapı]
  - name: M11
    mode: metro
    colour: "#a1609b"
    headwayMinutes: 20
    termini: [Halkalı, Gayrettepe]
    rideMinutes: 32
    stops: [İstanbul Havalimanı, İhsaniye, Göktürk, Kemerburgaz, Hasdal, Kağıthane, Gayrettepe]
  - name: M4
    mode: metro
    colour: "#e91e76"
    headwayMinutes: 6
    rideMinutes: 52
    stops: [
      Kadıköy, Ayrılık Çeşmesi, Acıbadem, Ünalan, Göztepe, Yenisahra, Kozyatağı, Bostancı,
      Küçükyalı, Maltepe, Huzurevi, Gülsuyu, Esenkent, Hastane Adliye, Soğanlık, Kartal,
      Yakacık—Adnan Kahveci, Pendik, Tavşantepe, Fevzi Çakmak - Hastane, Yayalar-Şeyhli, Kurtköy,
      Sabiha Gökçen Havalimanı,
    ]
  - name: T1
    mode: tram
    colour: "#004b86"
    headwayMinutes: 4
    termini: [Kabataş, Bağcılar]
    rideMinutes: 26
    isApproximate: true
    stops: [
      Kabataş, Fındıklı, Tophane, Karaköy, Eminönü, Sirkeci, Gülhane, Sultanahmet, Çemberlitaş,
      Beyazıt - Kapalıçarşı, Laleli, Aksaray,
    ]
  - name: T5
    mode: tram
    colour: "#7b72b2"
    headwayMinutes: 8
    termini: [Eminönü, Alibeyköy]
    rideMinutes: 16
    isApproximate: true
    stops: [Eminönü, Küçükpazar, Cibali, Fener, Balat, Ayvansaray, Feshane, Eyüpsultan Teleferik]
  - name: F1
    mode: funicular
    colour: "#7a745a"
    headwayMinutes: 5
    rideMinutes: 3
    isApproximate: true
    stops: [Kabataş, Taksim]
  - name: Tünel
    mode: funicular
    colour: "#7a745a"
    headwayMinutes: 5
    termini: [Karaköy, Beyoğlu]
    rideMinutes: 2
    isApproximate: true
    stops: [Karaköy, Şişhane]
  - name: Marmaray
    mode: train
    colour: "#5a5f5c"
    headwayMinutes: 8
    termini: [Halkalı, Gebze]
    rideMinutes: 11
    hasSeparateFare: true
    isApproximate: true
    stops: [Yenikapı, Sirkeci, Üsküdar, Ayrılık Çeşmesi]
  - name: Kadıköy ferry
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 20
    rideMinutes: 22
    isApproximate: true
    stops: [Eminönü, Kadıköy]
  - name: Üsküdar ferry
    mode: ferry
    colour: "#0077c8"
    headwayMinutes: 20
    rideMinutes: 17
    isApproximate: true
    stops: [Eminönü, Üsküdar]
  - name: "22"
    mode: bus
    colour: "#f2b500"
    headwayMinutes: 15
    termini: [Kabataş, İstinye]
    rideMinutes: 35
    isApproximate: true
    stops: [Kabataş, Beşiktaş, Ortaköy, Arnavutköy, Bebek, Rumeli Hisarı]
  - name: "15"
    mode: bus
    colour: "#f2b500"
    headwayMinutes: 12
    termini: [Üsküdar, Beykoz]
    rideMinutes: 12
    isApproximate: true
    stops: [Üsküdar, Kuzguncuk, Beylerbeyi Sarayı]
stations:
  Acıbadem: [41.0023, 29.0444]
  Aksaray: [41.0098, 28.9545]
  Arnavutköy: [41.0672, 29.0432]
  Ayrılık Çeşmesi: [41.0002, 29.0303]
  Ayvansaray: [41.0395, 28.9435]
  Balat: [41.0342, 28.9478]
  Bebek: [41.0770, 29.0438]
  Beşiktaş: [41.0425, 29.0065]
  Beyazıt - Kapalıçarşı: [41.0090, 28.9665]
  Beylerbeyi Sarayı: [41.0420, 29.0415]
  Bostancı: [40.9647, 29.1054]
  Çemberlitaş: [41.0085, 28.9708]
  Cibali: [41.0245, 28.9598]
  Eminönü: [41.0175, 28.9730]
  Esenkent: [40.9208, 29.1664]
  Eyüpsultan Teleferik: [41.0500, 28.9350]
  Fener: [41.0300, 28.9522]
  Feshane: [41.0450, 28.9378]
  Fevzi Çakmak - Hastane: [40.8888, 29.2624]
  Fındıklı: [41.0315, 28.9895]
  Gayrettepe: [41.0680, 29.0110]
  Göktürk: [41.1769, 28.8837]
  Göztepe: [40.9941, 29.0706]
  Gülhane: [41.0120, 28.9785]
  Gülsuyu: [40.9239, 29.1547]
  Haliç: [41.0227, 28.9666]
  Hasdal: [41.1212, 28.9469]
  Hastane Adliye: [40.9164, 29.1782]
  Huzurevi: [40.9300, 29.1468]
  İhsaniye: [41.2429, 28.8089]
  İstanbul Havalimanı: [41.2559, 28.7426]
  Kabataş: [41.0343, 28.9928]
  Kadıköy: [40.9906, 29.0221]
  Kağıthane: [41.0799, 28.9748]
  Karaköy: [41.0225, 28.9750]
  Kartal: [40.9066, 29.2113]
  Kemerburgaz: [41.1591, 28.9102]
  Kozyatağı: [40.9766, 29.0998]
  Küçükpazar: [41.0208, 28.9635]
  Küçükyalı: [40.9490, 29.1220]
  Kurtköy: [40.9100, 29.2964]
  Kuzguncuk: [41.0365, 29.0298]
  Laleli: [41.0095, 28.9600]
  Levent: [41.0764, 29.0141]
  Maltepe: [40.9359, 29.1395]
  Ortaköy: [41.0483, 29.0255]
  Osmanbey: [41.0528, 28.9874]
  Pendik: [40.8886, 29.2386]
  Rumeli Hisarı: [41.0850, 29.0570]
  Sabiha Gökçen Havalimanı: [40.9065, 29.3114]
  Sirkeci: [41.0150, 28.9760]
  Şişhane: [41.0283, 28.9727]
  Şişli: [41.0645, 28.9928]
  Soğanlık: [40.9132, 29.1924]
  Sultanahmet: [41.0082, 28.9755]
  Taksim: [41.0381, 28.9856]
  Tavşantepe: [40.8822, 29.2488]
  Tophane: [41.0268, 28.9808]
  Ünalan: [40.9981, 29.0601]
  Üsküdar: [41.0253, 29.0128]
  Vezneciler: [41.0123, 28.9597]
  Yakacık—Adnan Kahveci: [40.8966, 29.2271]
  Yayalar-Şeyhli: [40.9039, 29.2753]
  Yenikapı: [41.0057, 28.9511]
  Yenisahra: [40.9846, 29.0904]
