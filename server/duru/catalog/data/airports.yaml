# The minutes of a flight with `via` are both sectors plus a typical layover.

- id: CDG
  name: Paris Charles de Gaulle
  nameKo: 파리 샤를 드골 공항
  cityId: paris
  transferMinutes: 50
  incheonFlights:
    - {airline: KE, outboundMinutes: 865, returnMinutes: 730}
    - {airline: AF, outboundMinutes: 865, returnMinutes: 730}
    - {airline: OZ, outboundMinutes: 865, returnMinutes: 730}
    - {airline: TW, outboundMinutes: 865, returnMinutes: 730}
    - {airline: LH, via: FRA, outboundMinutes: 1020, returnMinutes: 885}
    - {airline: TK, via: IST, outboundMinutes: 1085, returnMinutes: 965}
    - {airline: QR, via: DOH, outboundMinutes: 1215, returnMinutes: 1070}
    - {airline: EK, via: DXB, outboundMinutes: 1240, returnMinutes: 1110}

- id: LHR
  name: London Heathrow
  nameKo: 런던 히스로 공항
  cityId: london
  transferMinutes: 45
  incheonFlights:
    - {airline: KE, outboundMinutes: 870, returnMinutes: 745}
    - {airline: OZ, outboundMinutes: 870, returnMinutes: 745}
    - {airline: VS, outboundMinutes: 870, returnMinutes: 745}
    - {airline: LH, via: FRA, outboundMinutes: 1045, returnMinutes: 910}
    - {airline: KL, via: AMS, outboundMinutes: 1055, returnMinutes: 915}
    - {airline: QR, via: DOH, outboundMinutes: 1230, returnMinutes: 1085}
    - {airline: EK, via: DXB, outboundMinutes: 1260, returnMinutes: 1130}

- id: FRA
  name: Frankfurt
  nameKo: 프랑크푸르트 공항
  cityId: frankfurt
  transferMinutes: 15
  incheonFlights:
    - {airline: KE, outboundMinutes: 825, returnMinutes: 690}
    - {airline: LH, outboundMinutes: 825, returnMinutes: 690}
    - {airline: OZ, outboundMinutes: 825, returnMinutes: 690}
    - {airline: TW, outboundMinutes: 825, returnMinutes: 690}
    - {airline: LO, via: WAW, outboundMinutes: 1020, returnMinutes: 905}
    - {airline: TK, via: IST, outboundMinutes: 1055, returnMinutes: 935}
    - {airline: QR, via: DOH, outboundMinutes: 1190, returnMinutes: 1045}
    - {airline: EK, via: DXB, outboundMinutes: 1215, returnMinutes: 1085}

- id: MUC
  name: Munich
  nameKo: 뮌헨 공항
  cityId: munich
  transferMinutes: 45
  incheonFlights:
    - {airline: LH, outboundMinutes: 795, returnMinutes: 670}
    - {airline: KL, via: AMS, outboundMinutes: 1060, returnMinutes: 920}
    - {airline: LO, via: WAW, outboundMinutes: 1005, returnMinutes: 890}
    - {airline: TK, via: IST, outboundMinutes: 1025, returnMinutes: 905}
    - {airline: QR, via: DOH, outboundMinutes: 1165, returnMinutes: 1020}
    - {airline: EK, via: DXB, outboundMinutes: 1190, returnMinutes: 1060}

- id: AMS
  name: Amsterdam Schiphol
  nameKo: 암스테르담 스히폴 공항
  cityId: amsterdam
  transferMinutes: 20
  incheonFlights:
    - {airline: KE, outboundMinutes: 855, returnMinutes: 715}
    - {airline: KL, outboundMinutes: 855, returnMinutes: 715}
    - {airline: LH, via: FRA, outboundMinutes: 1020, returnMinutes: 885}
    - {airline: LO, via: WAW, outboundMinutes: 1030, returnMinutes: 915}
    - {airline: QR, via: DOH, outboundMinutes: 1210, returnMinutes: 1065}
    - {airline: EK, via: DXB, outboundMinutes: 1235, returnMinutes: 1105}

- id: FCO
  name: Rome Fiumicino
  nameKo: 로마 피우미치노 공항
  cityId: rome
  transferMinutes: 35
  incheonFlights:
    - {airline: KE, outboundMinutes: 820, returnMinutes: 710}
    - {airline: OZ, outboundMinutes: 820, returnMinutes: 710}
    - {airline: TW, outboundMinutes: 820, returnMinutes: 710}
    - {airline: LH, via: MUC, outboundMinutes: 995, returnMinutes: 870}
    - {airline: TK, via: IST, outboundMinutes: 1020, returnMinutes: 900}
    - {airline: QR, via: DOH, outboundMinutes: 1155, returnMinutes: 1010}
    - {airline: EK, via: DXB, outboundMinutes: 1190, returnMinutes: 1060}

- id: MXP
  name: Milan Malpensa
  nameKo: 밀라노 말펜사 공항
  cityId: milan
  transferMinutes: 50
  incheonFlights:
    - {airline: KE, outboundMinutes: 818, returnMinutes: 698}
    - {airline: OZ, outboundMinutes: 818, returnMinutes: 698}
    - {airline: LH, via: FRA, outboundMinutes: 1020, returnMinutes: 885}
    - {airline: TK, via: IST, outboundMinutes: 1040, returnMinutes: 920}
    - {airline: QR, via: DOH, outboundMinutes: 1180, returnMinutes: 1035}
    - {airline: EK, via: DXB, outboundMinutes: 1205, returnMinutes: 1075}

- id: BCN
  name: Barcelona El Prat
  nameKo: 바르셀로나 엘프라트 공항
  cityId: barcelona
  transferMinutes: 35
  incheonFlights:
    - {airline: OZ, outboundMinutes: 895, returnMinutes: 745}
    - {airline: TW, outboundMinutes: 895, returnMinutes: 745}
    - {airline: AF, via: CDG, outboundMinutes: 1100, returnMinutes: 965}
    - {airline: LH, via: FRA, outboundMinutes: 1065, returnMinutes: 930}
    - {airline: TK, via: IST, outboundMinutes: 1080, returnMinutes: 960}
    - {airline: QR, via: DOH, outboundMinutes: 1215, returnMinutes: 1070}
    - {airline: EK, via: DXB, outboundMinutes: 1240, returnMinutes: 1110}

- id: MAD
  name: Madrid Barajas
  nameKo: 마드리드 바라하스 공항
  cityId: madrid
  transferMinutes: 35
  incheonFlights:
    - {airline: KE, outboundMinutes: 915, returnMinutes: 770}
    - {airline: AF, via: CDG, outboundMinutes: 1125, returnMinutes: 990}
    - {airline: LH, via: FRA, outboundMinutes: 1105, returnMinutes: 970}
    - {airline: TK, via: IST, outboundMinutes: 1135, returnMinutes: 1015}
    - {airline: QR, via: DOH, outboundMinutes: 1250, returnMinutes: 1105}
    - {airline: EK, via: DXB, outboundMinutes: 1280, returnMinutes: 1150}

- id: LIS
  name: Lisbon Humberto Delgado
  nameKo: 리스본 공항
  cityId: lisbon
  transferMinutes: 25
  incheonFlights:
    - {airline: KE, outboundMinutes: 933, returnMinutes: 780}
    - {airline: AF, via: CDG, outboundMinutes: 1155, returnMinutes: 1020}
    - {airline: LH, via: FRA, outboundMinutes: 1135, returnMinutes: 1000}
    - {airline: TK, via: IST, outboundMinutes: 1160, returnMinutes: 1040}
    - {airline: EK, via: DXB, outboundMinutes: 1305, returnMinutes: 1175}

- id: ZRH
  name: Zurich
  nameKo: 취리히 공항
  cityId: zurich
  transferMinutes: 12
  incheonFlights:
    - {airline: KE, outboundMinutes: 790, returnMinutes: 688, months: [4, 5, 6, 7, 8, 9, 10]}
    - {airline: LX, outboundMinutes: 790, returnMinutes: 688, months: [4, 5, 6, 7, 8, 9, 10]}
    - {airline: LH, via: FRA, outboundMinutes: 1000, returnMinutes: 865}
    - {airline: KL, via: AMS, outboundMinutes: 1060, returnMinutes: 920}
    - {airline: TK, via: IST, outboundMinutes: 1040, returnMinutes: 920}
    - {airline: QR, via: DOH, outboundMinutes: 1180, returnMinutes: 1035}
    - {airline: EK, via: DXB, outboundMinutes: 1210, returnMinutes: 1080}

- id: VIE
  name: Vienna
  nameKo: 빈 공항
  cityId: vienna
  transferMinutes: 20
  incheonFlights:
    - {airline: KE, outboundMinutes: 760, returnMinutes: 660}
    - {airline: LH, via: FRA, outboundMinutes: 1025, returnMinutes: 890}
    - {airline: LO, via: WAW, outboundMinutes: 985, returnMinutes: 870}
    - {airline: TK, via: IST, outboundMinutes: 1005, returnMinutes: 885}
    - {airline: QR, via: DOH, outboundMinutes: 1145, returnMinutes: 1000}
    - {airline: EK, via: DXB, outboundMinutes: 1165, returnMinutes: 1035}

- id: PRG
  name: Prague Václav Havel
  nameKo: 프라하 공항
  cityId: prague
  transferMinutes: 40
  incheonFlights:
    - {airline: KE, outboundMinutes: 795, returnMinutes: 678}
    - {airline: OZ, outboundMinutes: 795, returnMinutes: 678}
    - {airline: LH, via: FRA, outboundMinutes: 1005, returnMinutes: 870}
    - {airline: LO, via: WAW, outboundMinutes: 985, returnMinutes: 870}
    - {airline: TK, via: IST, outboundMinutes: 1025, returnMinutes: 905}
    - {airline: QR, via: DOH, outboundMinutes: 1165, returnMinutes: 1020}
    - {airline: EK, via: DXB, outboundMinutes: 1190, returnMinutes: 1060}

- id: BUD
  name: Budapest Ferenc Liszt
  nameKo: 부다페스트 공항
  cityId: budapest
  transferMinutes: 40
  incheonFlights:
    - {airline: KE, outboundMinutes: 740, returnMinutes: 630}
    - {airline: OZ, outboundMinutes: 740, returnMinutes: 630}
    - {airline: LO, via: WAW, outboundMinutes: 985, returnMinutes: 870}
    - {airline: LH, via: MUC, outboundMinutes: 980, returnMinutes: 855}
    - {airline: TK, via: IST, outboundMinutes: 985, returnMinutes: 865}
    - {airline: QR, via: DOH, outboundMinutes: 1135, returnMinutes: 990}
    - {airline: EK, via: DXB, outboundMinutes: 1155, returnMinutes: 1025}

- id: WAW
  name: Warsaw Chopin
  nameKo: 바르샤바 쇼팽 공항
  cityId: warsaw
  transferMinutes: 25
  incheonFlights:
    - {airline: LO, outboundMinutes: 785, returnMinutes: 670}
    - {airline: AY, via: HEL, outboundMinutes: 1035, returnMinutes: 925}
    - {airline: LH, via: FRA, outboundMinutes: 1045, returnMinutes: 910}
    - {airline: TK, via: IST, outboundMinutes: 1015, returnMinutes: 895}
    - {airline: QR, via: DOH, outboundMinutes: 1150, returnMinutes: 1005}

- id: WRO
  name: Wrocław
  nameKo: 브로츠와프 공항
  cityId: wroclaw
  transferMinutes: 35
  incheonFlights:
    - {airline: LO, outboundMinutes: 788, returnMinutes: 675}
    - {airline: LO, via: WAW, outboundMinutes: 965, returnMinutes: 850}
    - {airline: LH, via: MUC, outboundMinutes: 975, returnMinutes: 850}
    - {airline: KL, via: AMS, outboundMinutes: 1080, returnMinutes: 940}

- id: HEL
  name: Helsinki-Vantaa
  nameKo: 헬싱키 반타 공항
  cityId: helsinki
  transferMinutes: 30
  incheonFlights:
    - {airline: AY, outboundMinutes: 820, returnMinutes: 710}
    - {airline: LO, via: WAW, outboundMinutes: 1010, returnMinutes: 895}
    - {airline: LH, via: FRA, outboundMinutes: 1090, returnMinutes: 955}
    - {airline: TK, via: IST, outboundMinutes: 1080, returnMinutes: 960}

- id: CPH
  name: Copenhagen Kastrup
  nameKo: 코펜하겐 공항
  cityId: copenhagen
  transferMinutes: 15
  incheonFlights:
    - {airline: SK, outboundMinutes: 820, returnMinutes: 700}
    - {airline: AY, via: HEL, outboundMinutes: 1030, returnMinutes: 920}
    - {airline: KL, via: AMS, outboundMinutes: 1060, returnMinutes: 920}
    - {airline: LH, via: FRA, outboundMinutes: 1030, returnMinutes: 895}
    - {airline: QR, via: DOH, outboundMinutes: 1190, returnMinutes: 1045}

- id: ZAG
  name: Zagreb Franjo Tuđman
  nameKo: 자그레브 공항
  cityId: zagreb
  transferMinutes: 35
  incheonFlights:
    - {airline: TW, outboundMinutes: 815, returnMinutes: 660, months: [4, 5, 6, 7, 8, 9, 10]}
    - {airline: LH, via: MUC, outboundMinutes: 970, returnMinutes: 845}
    - {airline: LO, via: WAW, outboundMinutes: 1005, returnMinutes: 890}
    - {airline: TK, via: IST, outboundMinutes: 995, returnMinutes: 875}
    - {airline: QR, via: DOH, outboundMinutes: 1150, returnMinutes: 1005}

- id: IST
  name: Istanbul
  nameKo: 이스탄불 공항
  cityId: istanbul
  transferMinutes: 55
  incheonFlights:
    - {airline: KE, outboundMinutes: 710, returnMinutes: 590}
    - {airline: OZ, outboundMinutes: 710, returnMinutes: 590}
    - {airline: TK, outboundMinutes: 710, returnMinutes: 590}
    - {airline: QR, via: DOH, outboundMinutes: 1070, returnMinutes: 960}
    - {airline: EK, via: DXB, outboundMinutes: 1090, returnMinutes: 995}
    - {airline: LO, via: WAW, outboundMinutes: 1055, returnMinutes: 940}

- id: VCE
  name: Venice Marco Polo
  nameKo: 베네치아 마르코 폴로 공항
  cityId: venice
  transferMinutes: 25
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 965, returnMinutes: 840}
    - {airline: AF, via: CDG, outboundMinutes: 1095, returnMinutes: 960}
    - {airline: KL, via: AMS, outboundMinutes: 1085, returnMinutes: 945}
    - {airline: TK, via: IST, outboundMinutes: 1015, returnMinutes: 895}
    - {airline: EK, via: DXB, outboundMinutes: 1185, returnMinutes: 1055}

- id: FLR
  name: Florence Peretola
  nameKo: 피렌체 공항
  cityId: florence
  transferMinutes: 22
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 980, returnMinutes: 855}
    - {airline: AF, via: CDG, outboundMinutes: 1100, returnMinutes: 965}
    - {airline: KL, via: AMS, outboundMinutes: 1095, returnMinutes: 955}

- id: NAP
  name: Naples Capodichino
  nameKo: 나폴리 공항
  cityId: naples
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1005, returnMinutes: 880}
    - {airline: AF, via: CDG, outboundMinutes: 1130, returnMinutes: 995}
    - {airline: TK, via: IST, outboundMinutes: 995, returnMinutes: 875}

- id: BLQ
  name: Bologna
  nameKo: 볼로냐 공항
  cityId: bologna
  transferMinutes: 15
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 975, returnMinutes: 850}
    - {airline: AF, via: CDG, outboundMinutes: 1100, returnMinutes: 965}
    - {airline: TK, via: IST, outboundMinutes: 1020, returnMinutes: 900}
    - {airline: EK, via: DXB, outboundMinutes: 1190, returnMinutes: 1060}

- id: TRN
  name: Turin Caselle
  nameKo: 토리노 공항
  cityId: turin
  transferMinutes: 35
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 975, returnMinutes: 850}
    - {airline: AF, via: CDG, outboundMinutes: 1080, returnMinutes: 945}
    - {airline: KL, via: AMS, outboundMinutes: 1080, returnMinutes: 940}

- id: PSA
  name: Pisa
  nameKo: 피사 공항
  cityId: pisa
  transferMinutes: 10
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 985, returnMinutes: 860}
    - {airline: LH, via: FRA, outboundMinutes: 1035, returnMinutes: 900}

- id: PMO
  name: Palermo
  nameKo: 팔레르모 공항
  cityId: palermo
  transferMinutes: 50
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1025, returnMinutes: 900}
    - {airline: LH, via: FRA, outboundMinutes: 1095, returnMinutes: 960}
    - {airline: TK, via: IST, outboundMinutes: 1005, returnMinutes: 885}

- id: CTA
  name: Catania Fontanarossa
  nameKo: 카타니아 공항
  cityId: catania
  transferMinutes: 25
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1030, returnMinutes: 905}
    - {airline: KL, via: AMS, outboundMinutes: 1150, returnMinutes: 1010}
    - {airline: TK, via: IST, outboundMinutes: 995, returnMinutes: 875}

- id: CAG
  name: Cagliari Elmas
  nameKo: 칼리아리 공항
  cityId: cagliari
  transferMinutes: 10
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1015, returnMinutes: 890, months: [5, 6, 7, 8, 9, 10]}
    - {airline: AF, via: CDG, outboundMinutes: 1125, returnMinutes: 990, months: [5, 6, 7, 8, 9, 10]}
    - {airline: KL, via: AMS, outboundMinutes: 1125, returnMinutes: 985, months: [5, 6, 7, 8, 9, 10]}

- id: BRI
  name: Bari
  nameKo: 바리 공항
  cityId: bari
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1010, returnMinutes: 885}
    - {airline: TK, via: IST, outboundMinutes: 975, returnMinutes: 855}
    - {airline: AF, via: CDG, outboundMinutes: 1140, returnMinutes: 1005, months: [5, 6, 7, 8, 9, 10]}

- id: NCE
  name: Nice Côte d'Azur
  nameKo: 니스 공항
  cityId: nice
  transferMinutes: 25
  incheonFlights:
    - {airline: AF, via: CDG, outboundMinutes: 1085, returnMinutes: 950}
    - {airline: LH, via: FRA, outboundMinutes: 1040, returnMinutes: 905}
    - {airline: KL, via: AMS, outboundMinutes: 1095, returnMinutes: 955}
    - {airline: TK, via: IST, outboundMinutes: 1045, returnMinutes: 925}
    - {airline: EK, via: DXB, outboundMinutes: 1210, returnMinutes: 1080}

- id: LYS
  name: Lyon Saint-Exupéry
  nameKo: 리옹 공항
  cityId: lyon
  transferMinutes: 35
  incheonFlights:
    - {airline: AF, via: CDG, outboundMinutes: 1060, returnMinutes: 925}
    - {airline: LH, via: FRA, outboundMinutes: 1020, returnMinutes: 885}
    - {airline: KL, via: AMS, outboundMinutes: 1075, returnMinutes: 935}
    - {airline: TK, via: IST, outboundMinutes: 1060, returnMinutes: 940}

- id: MRS
  name: Marseille Provence
  nameKo: 마르세유 공항
  cityId: marseille
  transferMinutes: 30
  incheonFlights:
    - {airline: AF, via: CDG, outboundMinutes: 1080, returnMinutes: 945}
    - {airline: LH, via: FRA, outboundMinutes: 1045, returnMinutes: 910}
    - {airline: TK, via: IST, outboundMinutes: 1060, returnMinutes: 940}

- id: BOD
  name: Bordeaux-Mérignac
  nameKo: 보르도 공항
  cityId: bordeaux
  transferMinutes: 40
  incheonFlights:
    - {airline: AF, via: CDG, outboundMinutes: 1075, returnMinutes: 940}
    - {airline: KL, via: AMS, outboundMinutes: 1080, returnMinutes: 940}
    - {airline: TK, via: IST, outboundMinutes: 1090, returnMinutes: 970}

- id: TLS
  name: Toulouse-Blagnac
  nameKo: 툴루즈 공항
  cityId: toulouse
  transferMinutes: 25
  incheonFlights:
    - {airline: AF, via: CDG, outboundMinutes: 1080, returnMinutes: 945}
    - {airline: KL, via: AMS, outboundMinutes: 1090, returnMinutes: 950}
    - {airline: LH, via: FRA, outboundMinutes: 1055, returnMinutes: 920}

- id: AJA
  name: Ajaccio
  nameKo: 아작시오 공항
  cityId: ajaccio
  transferMinutes: 25

- id: GVA
  name: Geneva
  nameKo: 제네바 공항
  cityId: geneva
  transferMinutes: 10
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1010, returnMinutes: 875}
    - {airline: AF, via: CDG, outboundMinutes: 1065, returnMinutes: 930}
    - {airline: KL, via: AMS, outboundMinutes: 1065, returnMinutes: 925}
    - {airline: TK, via: IST, outboundMinutes: 1055, returnMinutes: 935}
    - {airline: QR, via: DOH, outboundMinutes: 1195, returnMinutes: 1050}

- id: BSL
  name: EuroAirport Basel
  nameKo: 바젤 유로 공항
  cityId: basel
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 960, returnMinutes: 835}
    - {airline: KL, via: AMS, outboundMinutes: 1055, returnMinutes: 915}
    - {airline: TK, via: IST, outboundMinutes: 1045, returnMinutes: 925}

- id: BER
  name: Berlin Brandenburg
  nameKo: 베를린 브란덴부르크 공항
  cityId: berlin
  transferMinutes: 35
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1015, returnMinutes: 880}
    - {airline: AY, via: HEL, outboundMinutes: 1050, returnMinutes: 940}
    - {airline: KL, via: AMS, outboundMinutes: 1055, returnMinutes: 915}
    - {airline: TK, via: IST, outboundMinutes: 1035, returnMinutes: 915}
    - {airline: QR, via: DOH, outboundMinutes: 1170, returnMinutes: 1025}

- id: HAM
  name: Hamburg
  nameKo: 함부르크 공항
  cityId: hamburg
  transferMinutes: 25
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1010, returnMinutes: 875}
    - {airline: AY, via: HEL, outboundMinutes: 1050, returnMinutes: 940}
    - {airline: KL, via: AMS, outboundMinutes: 1040, returnMinutes: 900}
    - {airline: EK, via: DXB, outboundMinutes: 1210, returnMinutes: 1080}

- id: STR
  name: Stuttgart
  nameKo: 슈투트가르트 공항
  cityId: stuttgart
  transferMinutes: 30
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1050, returnMinutes: 910}
    - {airline: AF, via: CDG, outboundMinutes: 1070, returnMinutes: 935}
    - {airline: TK, via: IST, outboundMinutes: 1040, returnMinutes: 920}

- id: CGN
  name: Cologne Bonn
  nameKo: 쾰른 본 공항
  cityId: cologne
  transferMinutes: 15
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 970, returnMinutes: 845}
    - {airline: TK, via: IST, outboundMinutes: 1060, returnMinutes: 940}

- id: DUS
  name: Düsseldorf
  nameKo: 뒤셀도르프 공항
  cityId: dusseldorf
  transferMinutes: 12
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 975, returnMinutes: 850}
    - {airline: KL, via: AMS, outboundMinutes: 1025, returnMinutes: 885}
    - {airline: AY, via: HEL, outboundMinutes: 1080, returnMinutes: 970}
    - {airline: EK, via: DXB, outboundMinutes: 1220, returnMinutes: 1090}

- id: SZG
  name: Salzburg
  nameKo: 잘츠부르크 공항
  cityId: salzburg
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1000, returnMinutes: 865}
    - {airline: TK, via: IST, outboundMinutes: 1015, returnMinutes: 895}

- id: INN
  name: Innsbruck
  nameKo: 인스브루크 공항
  cityId: innsbruck
  transferMinutes: 20

- id: BTS
  name: Bratislava
  nameKo: 브라티슬라바 공항
  cityId: bratislava
  transferMinutes: 25

- id: BRU
  name: Brussels
  nameKo: 브뤼셀 공항
  cityId: brussels
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1000, returnMinutes: 865}
    - {airline: AY, via: HEL, outboundMinutes: 1090, returnMinutes: 980}
    - {airline: TK, via: IST, outboundMinutes: 1070, returnMinutes: 950}
    - {airline: QR, via: DOH, outboundMinutes: 1205, returnMinutes: 1060}

- id: LUX
  name: Luxembourg Findel
  nameKo: 룩셈부르크 공항
  cityId: luxembourg
  transferMinutes: 25
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 990, returnMinutes: 855}
    - {airline: KL, via: AMS, outboundMinutes: 1030, returnMinutes: 890}
    - {airline: TK, via: IST, outboundMinutes: 1060, returnMinutes: 940}

- id: EDI
  name: Edinburgh
  nameKo: 에든버러 공항
  cityId: edinburgh
  transferMinutes: 30
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1065, returnMinutes: 925}
    - {airline: AF, via: CDG, outboundMinutes: 1110, returnMinutes: 975}
    - {airline: LH, via: FRA, outboundMinutes: 1065, returnMinutes: 930}
    - {airline: QR, via: DOH, outboundMinutes: 1240, returnMinutes: 1095}

- id: GLA
  name: Glasgow
  nameKo: 글래스고 공항
  cityId: glasgow
  transferMinutes: 20
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1065, returnMinutes: 925}
    - {airline: LH, via: FRA, outboundMinutes: 1070, returnMinutes: 935}
    - {airline: EK, via: DXB, outboundMinutes: 1275, returnMinutes: 1145}

- id: INV
  name: Inverness
  nameKo: 인버네스 공항
  cityId: inverness
  transferMinutes: 25
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1080, returnMinutes: 940}

- id: MAN
  name: Manchester
  nameKo: 맨체스터 공항
  cityId: manchester
  transferMinutes: 20
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1055, returnMinutes: 915}
    - {airline: LH, via: FRA, outboundMinutes: 1050, returnMinutes: 915}
    - {airline: AY, via: HEL, outboundMinutes: 1115, returnMinutes: 1005}
    - {airline: QR, via: DOH, outboundMinutes: 1240, returnMinutes: 1095}

- id: LPL
  name: Liverpool John Lennon
  nameKo: 리버풀 공항
  cityId: liverpool
  transferMinutes: 35

- id: BRS
  name: Bristol
  nameKo: 브리스틀 공항
  cityId: bristol
  transferMinutes: 35
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1050, returnMinutes: 910}

- id: BFS
  name: Belfast International
  nameKo: 벨파스트 국제공항
  cityId: belfast
  transferMinutes: 40

- id: DUB
  name: Dublin
  nameKo: 더블린 공항
  cityId: dublin
  transferMinutes: 30
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1075, returnMinutes: 935}
    - {airline: AF, via: CDG, outboundMinutes: 1105, returnMinutes: 970}
    - {airline: LH, via: FRA, outboundMinutes: 1070, returnMinutes: 935}
    - {airline: QR, via: DOH, outboundMinutes: 1255, returnMinutes: 1110}

- id: OPO
  name: Porto
  nameKo: 포르투 공항
  cityId: porto
  transferMinutes: 30
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1115, returnMinutes: 980}
    - {airline: KL, via: AMS, outboundMinutes: 1135, returnMinutes: 995}
    - {airline: AF, via: CDG, outboundMinutes: 1135, returnMinutes: 1000}
    - {airline: TK, via: IST, outboundMinutes: 1155, returnMinutes: 1035}

- id: FAO
  name: Faro
  nameKo: 파루 공항
  cityId: faro
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1135, returnMinutes: 1000}
    - {airline: AF, via: CDG, outboundMinutes: 1170, returnMinutes: 1035, months: [5, 6, 7, 8, 9, 10]}

- id: FNC
  name: Madeira
  nameKo: 마데이라 공항
  cityId: madeira
  transferMinutes: 35

- id: PDL
  name: Ponta Delgada
  nameKo: 폰타델가다 공항
  cityId: ponta-delgada
  transferMinutes: 15

- id: SVQ
  name: Seville
  nameKo: 세비야 공항
  cityId: seville
  transferMinutes: 35
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1125, returnMinutes: 990}
    - {airline: AF, via: CDG, outboundMinutes: 1150, returnMinutes: 1015}
    - {airline: TK, via: IST, outboundMinutes: 1145, returnMinutes: 1025}

- id: AGP
  name: Málaga
  nameKo: 말라가 공항
  cityId: malaga
  transferMinutes: 15
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1125, returnMinutes: 990}
    - {airline: AF, via: CDG, outboundMinutes: 1155, returnMinutes: 1020}
    - {airline: KL, via: AMS, outboundMinutes: 1150, returnMinutes: 1010}
    - {airline: TK, via: IST, outboundMinutes: 1135, returnMinutes: 1015}

- id: GRX
  name: Granada
  nameKo: 그라나다 공항
  cityId: granada
  transferMinutes: 40

- id: VLC
  name: Valencia
  nameKo: 발렌시아 공항
  cityId: valencia
  transferMinutes: 25
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1085, returnMinutes: 950}
    - {airline: AF, via: CDG, outboundMinutes: 1120, returnMinutes: 985}
    - {airline: KL, via: AMS, outboundMinutes: 1125, returnMinutes: 985}
    - {airline: TK, via: IST, outboundMinutes: 1100, returnMinutes: 980}

- id: BIO
  name: Bilbao
  nameKo: 빌바오 공항
  cityId: bilbao
  transferMinutes: 25
  incheonFlights:
    - {airline: AF, via: CDG, outboundMinutes: 1095, returnMinutes: 960}
    - {airline: KL, via: AMS, outboundMinutes: 1100, returnMinutes: 960}
    - {airline: LH, via: FRA, outboundMinutes: 1075, returnMinutes: 940}

- id: SCQ
  name: Santiago de Compostela
  nameKo: 산티아고 데 콤포스텔라 공항
  cityId: santiago-de-compostela
  transferMinutes: 30

- id: PMI
  name: Palma de Mallorca
  nameKo: 팔마 데 마요르카 공항
  cityId: palma
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1075, returnMinutes: 940}
    - {airline: LH, via: MUC, outboundMinutes: 1035, returnMinutes: 910}
    - {airline: AF, via: CDG, outboundMinutes: 1115, returnMinutes: 980, months: [5, 6, 7, 8, 9, 10]}

- id: IBZ
  name: Ibiza
  nameKo: 이비사 공항
  cityId: ibiza
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1090, returnMinutes: 955, months: [5, 6, 7, 8, 9, 10]}
    - {airline: AF, via: CDG, outboundMinutes: 1130, returnMinutes: 995, months: [5, 6, 7, 8, 9, 10]}
    - {airline: KL, via: AMS, outboundMinutes: 1140, returnMinutes: 1000, months: [5, 6, 7, 8, 9, 10]}

- id: TFN
  name: Tenerife North
  nameKo: 테네리페 북부 공항
  cityId: tenerife
  transferMinutes: 25

- id: LPA
  name: Gran Canaria
  nameKo: 그란카나리아 공항
  cityId: gran-canaria
  transferMinutes: 30

- id: MLA
  name: Malta
  nameKo: 몰타 공항
  cityId: valletta
  transferMinutes: 25
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 1010, returnMinutes: 890}
    - {airline: LH, via: FRA, outboundMinutes: 1100, returnMinutes: 965}
    - {airline: EK, via: DXB, outboundMinutes: 1275, returnMinutes: 1145}

- id: ATH
  name: Athens
  nameKo: 아테네 공항
  cityId: athens
  transferMinutes: 40
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 950, returnMinutes: 830}
    - {airline: QR, via: DOH, outboundMinutes: 1085, returnMinutes: 975}
    - {airline: EY, via: AUH, outboundMinutes: 1095, returnMinutes: 995}
    - {airline: EK, via: DXB, outboundMinutes: 1105, returnMinutes: 1010}

- id: SKG
  name: Thessaloniki
  nameKo: 테살로니키 공항
  cityId: thessaloniki
  transferMinutes: 40
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 945, returnMinutes: 825}
    - {airline: LH, via: MUC, outboundMinutes: 1030, returnMinutes: 905}
    - {airline: LH, via: FRA, outboundMinutes: 1095, returnMinutes: 960}

- id: JTR
  name: Santorini
  nameKo: 산토리니 공항
  cityId: santorini
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1060, returnMinutes: 935, months: [5, 6, 7, 8, 9, 10]}

- id: JMK
  name: Mykonos
  nameKo: 미코노스 공항
  cityId: mykonos
  transferMinutes: 15
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1060, returnMinutes: 935, months: [5, 6, 7, 8, 9, 10]}

- id: HER
  name: Heraklion
  nameKo: 이라클리온 공항
  cityId: heraklion
  transferMinutes: 15
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1130, returnMinutes: 995, months: [5, 6, 7, 8, 9, 10]}
    - {airline: LH, via: MUC, outboundMinutes: 1070, returnMinutes: 945, months: [5, 6, 7, 8, 9, 10]}

- id: CHQ
  name: Chania
  nameKo: 하니아 공항
  cityId: chania
  transferMinutes: 30

- id: RHO
  name: Rhodes
  nameKo: 로도스 공항
  cityId: rhodes
  transferMinutes: 35

- id: CFU
  name: Corfu
  nameKo: 코르푸 공항
  cityId: corfu
  transferMinutes: 15

- id: ZTH
  name: Zakynthos
  nameKo: 자킨토스 공항
  cityId: zakynthos
  transferMinutes: 15

- id: LCA
  name: Larnaca
  nameKo: 라르나카 공항
  cityId: larnaca
  transferMinutes: 20
  incheonFlights:
    - {airline: QR, via: DOH, outboundMinutes: 1030, returnMinutes: 920}
    - {airline: EK, via: DXB, outboundMinutes: 1045, returnMinutes: 950}
    - {airline: LO, via: WAW, outboundMinutes: 1115, returnMinutes: 1000}

- id: NAV
  name: Nevşehir Kapadokya
  nameKo: 네브셰히르 카파도키아 공항
  cityId: cappadocia
  transferMinutes: 45
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 940, returnMinutes: 820}

- id: ASR
  name: Kayseri
  nameKo: 카이세리 공항
  cityId: cappadocia
  transferMinutes: 70
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 950, returnMinutes: 830}

- id: AYT
  name: Antalya
  nameKo: 안탈리아 공항
  cityId: antalya
  transferMinutes: 35
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 945, returnMinutes: 825}
    - {airline: LH, via: FRA, outboundMinutes: 1155, returnMinutes: 1020, months: [5, 6, 7, 8, 9, 10]}

- id: ADB
  name: Izmir Adnan Menderes
  nameKo: 이즈미르 공항
  cityId: izmir
  transferMinutes: 30
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 935, returnMinutes: 815}
    - {airline: LH, via: MUC, outboundMinutes: 1065, returnMinutes: 940, months: [5, 6, 7, 8, 9, 10]}

- id: DNZ
  name: Denizli Çardak
  nameKo: 데니즐리 공항
  cityId: pamukkale
  transferMinutes: 70
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 930, returnMinutes: 810}

- id: DBV
  name: Dubrovnik
  nameKo: 두브로브니크 공항
  cityId: dubrovnik
  transferMinutes: 35
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 975, returnMinutes: 855}
    - {airline: LH, via: MUC, outboundMinutes: 1005, returnMinutes: 880, months: [5, 6, 7, 8, 9, 10]}
    - {airline: LO, via: WAW, outboundMinutes: 1025, returnMinutes: 910, months: [5, 6, 7, 8, 9, 10]}

- id: SPU
  name: Split
  nameKo: 스플리트 공항
  cityId: split
  transferMinutes: 40
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 990, returnMinutes: 865, months: [5, 6, 7, 8, 9, 10]}
    - {airline: KL, via: AMS, outboundMinutes: 1110, returnMinutes: 970, months: [5, 6, 7, 8, 9, 10]}
    - {airline: LO, via: WAW, outboundMinutes: 1020, returnMinutes: 905, months: [5, 6, 7, 8, 9, 10]}

- id: LJU
  name: Ljubljana
  nameKo: 류블랴나 공항
  cityId: ljubljana
  transferMinutes: 40
  incheonFlights:
    - {airline: LH, via: FRA, outboundMinutes: 1020, returnMinutes: 885}
    - {airline: TK, via: IST, outboundMinutes: 1000, returnMinutes: 880}
    - {airline: LO, via: WAW, outboundMinutes: 1005, returnMinutes: 890}

- id: KRK
  name: Kraków
  nameKo: 크라쿠프 공항
  cityId: krakow
  transferMinutes: 20
  incheonFlights:
    - {airline: LO, via: WAW, outboundMinutes: 960, returnMinutes: 845}
    - {airline: LH, via: FRA, outboundMinutes: 1040, returnMinutes: 905}
    - {airline: KL, via: AMS, outboundMinutes: 1090, returnMinutes: 950}

- id: GDN
  name: Gdańsk
  nameKo: 그단스크 공항
  cityId: gdansk
  transferMinutes: 30
  incheonFlights:
    - {airline: LO, via: WAW, outboundMinutes: 965, returnMinutes: 850}
    - {airline: LH, via: FRA, outboundMinutes: 1040, returnMinutes: 905}
    - {airline: KL, via: AMS, outboundMinutes: 1075, returnMinutes: 935}

- id: ARN
  name: Stockholm Arlanda
  nameKo: 스톡홀름 알란다 공항
  cityId: stockholm
  transferMinutes: 20
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 990, returnMinutes: 880}
    - {airline: SK, via: CPH, outboundMinutes: 1010, returnMinutes: 890}
    - {airline: KL, via: AMS, outboundMinutes: 1095, returnMinutes: 955}
    - {airline: LO, via: WAW, outboundMinutes: 1010, returnMinutes: 895}

- id: GOT
  name: Gothenburg Landvetter
  nameKo: 예테보리 공항
  cityId: gothenburg
  transferMinutes: 25
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1020, returnMinutes: 910}
    - {airline: SK, via: CPH, outboundMinutes: 985, returnMinutes: 865}
    - {airline: KL, via: AMS, outboundMinutes: 1065, returnMinutes: 925}

- id: OSL
  name: Oslo Gardermoen
  nameKo: 오슬로 공항
  cityId: oslo
  transferMinutes: 22
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1020, returnMinutes: 910}
    - {airline: SK, via: CPH, outboundMinutes: 1010, returnMinutes: 890}
    - {airline: KL, via: AMS, outboundMinutes: 1085, returnMinutes: 945}
    - {airline: QR, via: DOH, outboundMinutes: 1205, returnMinutes: 1060}

- id: BGO
  name: Bergen Flesland
  nameKo: 베르겐 공항
  cityId: bergen
  transferMinutes: 45
  incheonFlights:
    - {airline: SK, via: CPH, outboundMinutes: 1025, returnMinutes: 905}
    - {airline: KL, via: AMS, outboundMinutes: 1080, returnMinutes: 940}
    - {airline: AY, via: HEL, outboundMinutes: 1060, returnMinutes: 950}

- id: TOS
  name: Tromsø
  nameKo: 트롬쇠 공항
  cityId: tromso
  transferMinutes: 15
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1055, returnMinutes: 945, months: [12, 1, 2, 3]}
    - {airline: SK, via: CPH, outboundMinutes: 1085, returnMinutes: 965, months: [12, 1, 2, 3]}
    - {airline: LH, via: FRA, outboundMinutes: 1145, returnMinutes: 1010, months: [12, 1, 2, 3]}

- id: SVG
  name: Stavanger Sola
  nameKo: 스타방에르 공항
  cityId: stavanger
  transferMinutes: 25
  incheonFlights:
    - {airline: SK, via: CPH, outboundMinutes: 1010, returnMinutes: 890}
    - {airline: KL, via: AMS, outboundMinutes: 1070, returnMinutes: 930}

- id: TRD
  name: Trondheim Værnes
  nameKo: 트론헤임 공항
  cityId: trondheim
  transferMinutes: 35
  incheonFlights:
    - {airline: SK, via: CPH, outboundMinutes: 1045, returnMinutes: 925}
    - {airline: KL, via: AMS, outboundMinutes: 1110, returnMinutes: 970}

- id: AES
  name: Ålesund Vigra
  nameKo: 올레순 공항
  cityId: alesund
  transferMinutes: 25
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1100, returnMinutes: 960}

- id: BOO
  name: Bodø
  nameKo: 보되 공항
  cityId: bodo
  transferMinutes: 10

- id: RVN
  name: Rovaniemi
  nameKo: 로바니에미 공항
  cityId: rovaniemi
  transferMinutes: 15
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1015, returnMinutes: 905}
    - {airline: AF, via: CDG, outboundMinutes: 1210, returnMinutes: 1075, months: [12, 1, 2, 3]}
    - {airline: KL, via: AMS, outboundMinutes: 1165, returnMinutes: 1025, months: [12, 1, 2, 3]}

- id: KEF
  name: Reykjavík Keflavík
  nameKo: 케플라비크 공항
  cityId: reykjavik
  transferMinutes: 50
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1155, returnMinutes: 1045}
    - {airline: SK, via: CPH, outboundMinutes: 1135, returnMinutes: 1015}
    - {airline: LH, via: FRA, outboundMinutes: 1165, returnMinutes: 1030}

- id: TLL
  name: Tallinn
  nameKo: 탈린 공항
  cityId: tallinn
  transferMinutes: 20
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 965, returnMinutes: 855}
    - {airline: LO, via: WAW, outboundMinutes: 1005, returnMinutes: 890}
    - {airline: LH, via: FRA, outboundMinutes: 1085, returnMinutes: 950}

- id: RIX
  name: Riga
  nameKo: 리가 공항
  cityId: riga
  transferMinutes: 30
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 990, returnMinutes: 880}
    - {airline: LO, via: WAW, outboundMinutes: 990, returnMinutes: 875}
    - {airline: LH, via: FRA, outboundMinutes: 1075, returnMinutes: 940}

- id: VNO
  name: Vilnius
  nameKo: 빌뉴스 공항
  cityId: vilnius
  transferMinutes: 15
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1010, returnMinutes: 900}
    - {airline: LO, via: WAW, outboundMinutes: 970, returnMinutes: 855}
    - {airline: LH, via: FRA, outboundMinutes: 1070, returnMinutes: 935}

- id: OTP
  name: Bucharest Henri Coandă
  nameKo: 부쿠레슈티 공항
  cityId: bucharest
  transferMinutes: 25
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 940, returnMinutes: 820}
    - {airline: LO, via: WAW, outboundMinutes: 1015, returnMinutes: 900}
    - {airline: QR, via: DOH, outboundMinutes: 1100, returnMinutes: 990}

- id: SOF
  name: Sofia
  nameKo: 소피아 공항
  cityId: sofia
  transferMinutes: 25
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 940, returnMinutes: 820}
    - {airline: LO, via: WAW, outboundMinutes: 1025, returnMinutes: 910}
    - {airline: QR, via: DOH, outboundMinutes: 1110, returnMinutes: 1000}

- id: BEG
  name: Belgrade Nikola Tesla
  nameKo: 베오그라드 공항
  cityId: belgrade
  transferMinutes: 30
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 965, returnMinutes: 845}
    - {airline: LO, via: WAW, outboundMinutes: 1005, returnMinutes: 890}
    - {airline: QR, via: DOH, outboundMinutes: 1125, returnMinutes: 1015}

- id: SJJ
  name: Sarajevo
  nameKo: 사라예보 공항
  cityId: sarajevo
  transferMinutes: 25
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 980, returnMinutes: 860}
    - {airline: LH, via: FRA, outboundMinutes: 1055, returnMinutes: 920}
    - {airline: LO, via: WAW, outboundMinutes: 1015, returnMinutes: 900, months: [5, 6, 7, 8, 9, 10]}

- id: TIA
  name: Tirana
  nameKo: 티라나 공항
  cityId: tirana
  transferMinutes: 30
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 965, returnMinutes: 845}
    - {airline: LH, via: FRA, outboundMinutes: 1075, returnMinutes: 940}
    - {airline: LO, via: WAW, outboundMinutes: 1035, returnMinutes: 920}

- id: SKP
  name: Skopje
  nameKo: 스코페 공항
  cityId: skopje
  transferMinutes: 30
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 950, returnMinutes: 830}
    - {airline: LO, via: WAW, outboundMinutes: 1030, returnMinutes: 915}
    - {airline: LH, via: FRA, outboundMinutes: 1080, returnMinutes: 945}

- id: TGD
  name: Podgorica
  nameKo: 포드고리차 공항
  cityId: podgorica
  transferMinutes: 20
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 970, returnMinutes: 850}
    - {airline: LO, via: WAW, outboundMinutes: 1025, returnMinutes: 910}

- id: DLM
  name: Dalaman
  nameKo: 달라만 공항
  cityId: fethiye
  transferMinutes: 60
  incheonFlights:
    - {airline: TK, via: IST, outboundMinutes: 945, returnMinutes: 825}

- id: EAS
  name: San Sebastián
  nameKo: 산세바스티안 공항
  cityId: san-sebastian
  transferMinutes: 35

- id: AEY
  name: Akureyri
  nameKo: 아쿠레이리 공항
  cityId: akureyri
  transferMinutes: 10

- id: ORK
  name: Cork
  nameKo: 코크 공항
  cityId: cork
  transferMinutes: 20
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1085, returnMinutes: 945}

- id: ABZ
  name: Aberdeen
  nameKo: 애버딘 공항
  cityId: aberdeen
  transferMinutes: 30
  incheonFlights:
    - {airline: KL, via: AMS, outboundMinutes: 1065, returnMinutes: 925}

- id: KRN
  name: Kiruna
  nameKo: 키루나 공항
  cityId: kiruna
  transferMinutes: 15

- id: LLA
  name: Luleå
  nameKo: 룰레오 공항
  cityId: lulea
  transferMinutes: 20

- id: VBY
  name: Visby
  nameKo: 비스뷔 공항
  cityId: visby
  transferMinutes: 10

- id: IVL
  name: Ivalo
  nameKo: 이발로 공항
  cityId: saariselka
  transferMinutes: 30
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1030, returnMinutes: 920}

- id: KTT
  name: Kittilä
  nameKo: 키틸래 공항
  cityId: levi
  transferMinutes: 20
  incheonFlights:
    - {airline: AY, via: HEL, outboundMinutes: 1020, returnMinutes: 910}

- id: ALF
  name: Alta
  nameKo: 알타 공항
  cityId: alta
  transferMinutes: 15

- id: EVE
  name: Harstad/Narvik
  nameKo: 하르스타·나르비크 공항
  cityId: narvik
  transferMinutes: 70

- id: SVJ
  name: Svolvær
  nameKo: 스볼베르 공항
  cityId: svolvaer
  transferMinutes: 10

- id: SBZ
  name: Sibiu
  nameKo: 시비우 공항
  cityId: sibiu
  transferMinutes: 20
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1015, returnMinutes: 890}

- id: CLJ
  name: Cluj-Napoca
  nameKo: 클루지나포카 공항
  cityId: cluj-napoca
  transferMinutes: 30
  incheonFlights:
    - {airline: LH, via: MUC, outboundMinutes: 1010, returnMinutes: 885}
    - {airline: TK, via: IST, outboundMinutes: 960, returnMinutes: 840}
    - {airline: LO, via: WAW, outboundMinutes: 985, returnMinutes: 870}

- id: MLO
  name: Milos
  nameKo: 밀로스 공항
  cityId: milos
  transferMinutes: 15

- id: EFL
  name: Kefalonia
  nameKo: 케팔로니아 공항
  cityId: kefalonia
  transferMinutes: 20

- id: KGS
  name: Kos
  nameKo: 코스 공항
  cityId: kos
  transferMinutes: 40

- id: PFO
  name: Paphos
  nameKo: 파포스 공항
  cityId: paphos
  transferMinutes: 30

- id: AHO
  name: Alghero
  nameKo: 알게로 공항
  cityId: alghero
  transferMinutes: 25
