cityId: the-hague
ticket: {price: 4.50, currency: EUR, year: 2025}
mainStation: {name: Den Haag Centraal, lat: 52.0809, lng: 4.3237}
lines:
  - name: "1"
    mode: tram
    colour: "#c01115"
    headwayMinutes: 10
    termini: [Zwarte Pad, Abtswoudsepark]
    stops: [
      Zwarte Pad, Kurhaus, Scheveningseslag/Beelden aan Zee, Badhuiskade, Keizerstraat, Duinstraat,
      Frankenslag, World Forum, Adriaan Goekooplaan, Vredespaleis, Javastraat, Mauritskade,
      Kneuterdijk / Buitenhof, Spui / Centrum, Bierkade, Station Hollands Spoor,
    ]
  - name: "3"
    mode: tram
    colour: "#703276"
    headwayMinutes: 10
    termini: [Arnold Spoelplein, Centrum-West]
    stops: [
      HMC Westeinde, Brouwersgracht, Grote Markt, Spui / Centrum, Centraal Station,
      Beatrixkwartier,
    ]
  - name: "9"
    mode: tram
    colour: "#a6c116"
    headwayMinutes: 7
    termini: [Zwarte Pad, De Dreef]
    stops: [
      Zwarte Pad, Kurhaus, Circustheater, Nieuwe Duinweg, Wagenaarweg, Madurodam, Riouwstraat,
      Laan Copes van Cattenburch, Javabrug, Doctor Kuyperstraat, Malieveld / Korte Voorhout,
      Centraal Station, Kalvermarkt-Stadhuis, Bierkade, Station Hollands Spoor,
    ]
  - name: "11"
    mode: tram
    colour: "#cd853f"
    headwayMinutes: 12
    termini: [Rijswijkseplein, Strandweg]
    stops: [
      Wouwermanstraat, Hoefkade, Haagse Markt, Delftselaan,
      De la Reyweg / Loosduinseweg / Monstersestraat, Weimarstraat, Laan van Meerdervoort,
      Houtrust, Willem de Zwijgerlaan, Statenlaan, Doornstraat, Duinstraat, Vuurbaakstraat,
      Strandweg,
    ]
  - name: "16"
    mode: tram
    colour: "#fa7222"
    headwayMinutes: 12
    termini: [Centraal Station, Dorpskade]
    stops: [Centraal Station, Kalvermarkt-Stadhuis, Bierkade, Station Hollands Spoor]
  - name: "17"
    mode: tram
    colour: "#006b8b"
    headwayMinutes: 10
    termini: [Statenkwartier, Dorpskade]
    stops: [
      Frederik Hendriklaan, Kunstmuseum, Groot Hertoginnelaan, Obrechtstraat, Zoutmanstraat,
      Elandstraat (Oost), Torenstraat, Gravenstraat, Kneuterdijk / Buitenhof,
      Malieveld / Korte Voorhout, Centraal Station, Weteringplein,
    ]
  - name: "43"
    mode: bus
    colour: "#6b7280"
    headwayMinutes: 15
    termini: [Den Haag Centraal, Leiden]
    rideMinutes: 14
    hasSeparateFare: true
    isApproximate: true
    stops: [Centraal Station, Louwman Museum, Wittenburgerweg]
stations:
  Adriaan Goekooplaan: [52.0931, 4.2900]
  Badhuiskade: [52.1077, 4.2772]
  Beatrixkwartier: [52.0800, 4.3349]
  Bierkade: [52.0755, 4.3190]
  Brouwersgracht: [52.0735, 4.3048]
  Centraal Station: [52.0809, 4.3237]
  Circustheater: [52.1104, 4.2843]
  De la Reyweg / Loosduinseweg / Monstersestraat: [52.0720, 4.2888]
  Delftselaan: [52.0687, 4.2948]
  Doctor Kuyperstraat: [52.0873, 4.3141]
  Doornstraat: [52.0982, 4.2739]
  Duinstraat: [52.1017, 4.2765]
  Elandstraat (Oost): [52.0793, 4.2950]
  Frankenslag: [52.0997, 4.2818]
  Frederik Hendriklaan: [52.0927, 4.2759]
  Gravenstraat: [52.0780, 4.3092]
  Groot Hertoginnelaan: [52.0838, 4.2802]
  Grote Markt: [52.0756, 4.3095]
  Haagse Markt: [52.0667, 4.2980]
  HMC Westeinde: [52.0729, 4.2994]
  Hoefkade: [52.0632, 4.3010]
  Houtrust: [52.0857, 4.2737]
  Javabrug: [52.0898, 4.3120]
  Javastraat: [52.0874, 4.3037]
  Kalvermarkt-Stadhuis: [52.0780, 4.3164]
  Keizerstraat: [52.1043, 4.2769]
  Kneuterdijk / Buitenhof: [52.0805, 4.3100]
  Kunstmuseum: [52.0902, 4.2789]
  Kurhaus: [52.1133, 4.2837]
  Laan Copes van Cattenburch: [52.0925, 4.3098]
  Laan van Meerdervoort: [52.0804, 4.2842]
  Louwman Museum: [52.0985, 4.3500]
  Madurodam: [52.0990, 4.3007]
  Malieveld / Korte Voorhout: [52.0833, 4.3172]
  Mauritskade: [52.0849, 4.3062]
  Nieuwe Duinweg: [52.1075, 4.2891]
  Obrechtstraat: [52.0822, 4.2871]
  Riouwstraat: [52.0948, 4.3078]
  Scheveningseslag/Beelden aan Zee: [52.1111, 4.2808]
  Spui / Centrum: [52.0776, 4.3143]
  Statenlaan: [52.0965, 4.2716]
  Station Hollands Spoor: [52.0703, 4.3221]
  Strandweg: [52.1063, 4.2707]
  Torenstraat: [52.0787, 4.3040]
  Vredespaleis: [52.0873, 4.2984]
  Vuurbaakstraat: [52.1043, 4.2709]
  Wagenaarweg: [52.1016, 4.2973]
  Weimarstraat: [52.0772, 4.2833]
  Weteringplein: [52.0753, 4.3282]
  Willem de Zwijgerlaan: [52.0913, 4.2711]
  Wittenburgerweg: [52.1135, 4.3640]
  World Forum: [52.0962, 4.2860]
  Wouwermanstraat: [52.0614, 4.3089]
  Zoutmanstraat: [52.0838, 4.2920]
  Zwarte Pad: [52.1163, 4.2887]
