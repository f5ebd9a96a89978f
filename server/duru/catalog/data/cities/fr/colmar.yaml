id: colmar
name: Colmar
nameKo: 콜마르
localName: Colmar
aliases: [꼴마르]
country: FR
area: western
lat: 48.0775
lng: 7.3582
timezone: Europe/Paris
rank: 41
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10, 12]
suits: [couple, family, friends]
tastes: [villages, romance, food]
scene: canal
palette: spring
description:
  en: Pastel timbered houses and flower boxes line a small canal. Alsace's wine villages start next door.
  ko: 파스텔색 목조 가옥이 작은 운하를 따라 서 있어요. 알자스 와인 마을 여행이 여기서 시작돼요.
activities:
  - {en: Little Venice, ko: 쁘띠 베니스}
  - {en: Maison Pfister, ko: 메종 피스테르}
  - {en: Alsace wine, ko: 알자스 와인}
nearby:
  - {name: Riquewihr, nameKo: 리크위르, lat: 48.1667, lng: 7.2975, travelMinutes: 30}
  - {name: Eguisheim, nameKo: 에기스하임, lat: 48.0428, lng: 7.3061, travelMinutes: 15}
passInfo:
  mainStation: Colmar
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
places:
  - id: little-venice
    name: Little Venice
    nameKo: 쁘띠 베니스
    kind: district
    lat: 48.0739
    lng: 7.3594
    visitMinutes: 45
    description: {en: "Flat boats pass between painted houses", ko: "나룻배가 지나는 파스텔빛 운하"}
  - id: maison-pfister
    name: Maison Pfister
    nameKo: 메종 피스테르
    kind: landmark
    lat: 48.0767
    lng: 7.3581
    visitMinutes: 15
    description: {en: "The turreted house linked with Howl's castle", ko: "하울의 성 배경으로 알려진 집"}
  - id: unterlinden-museum
    name: Unterlinden Museum
    nameKo: 운터린덴 미술관
    kind: museum
    lat: 48.07984
    lng: 7.35553
    visitMinutes: 90
    closedOn: [tue]
    description: {en: "The Isenheim Altarpiece in a convent", ko: "수도원에 놓인 이젠하임 제단화"}
  - id: st-martins-church
    name: St Martin's Church
    nameKo: 생마르탱 성당
    kind: church
    lat: 48.07722
    lng: 7.35833
    visitMinutes: 20
    description: {en: "Golden stone and a stork's nest", ko: "황새 둥지가 있는 고딕 성당"}
  - id: musee-bartholdi
    name: Musée Bartholdi
    nameKo: 바르톨디 박물관
    kind: museum
    lat: 48.07669
    lng: 7.35773
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "Birthplace of the Statue of Liberty's sculptor", ko: "자유의 여신상 조각가의 생가"}
  - id: toy-museum
    name: Toy Museum
    nameKo: 장난감 박물관
    localName: Musée du Jouet
    kind: museum
    lat: 48.0792
    lng: 7.362
    visitMinutes: 60
    description: {en: "Dolls and model trains in an old cinema", ko: "옛 극장의 인형과 모형 기차"}
  - id: haut-koenigsbourg
    name: Haut-Kœnigsbourg
    nameKo: 오쾨니스부르성
    kind: castle
    lat: 48.24944
    lng: 7.34417
    visitMinutes: 240
    isExcursion: true
    description: {en: "A red castle high over the Alsace plain", ko: "알자스 평원을 굽어보는 붉은 성"}
  - id: kaysersberg
    name: Kaysersberg
    nameKo: 카이제르스베르
    kind: district
    lat: 48.14028
    lng: 7.26222
    visitMinutes: 180
    isExcursion: true
    description: {en: "A wine village with a fortified bridge", ko: "돌다리와 성터가 있는 와인 마을"}
  - id: neuf-brisach
    name: Neuf-Brisach
    nameKo: 뇌프브리자크
    kind: district
    lat: 48.01806
    lng: 7.52833
    visitMinutes: 150
    isExcursion: true
    description: {en: "Vauban's perfect octagon of a town", ko: "보방이 설계한 팔각 요새 마을"}
  - id: la-maison-rouge
    name: La Maison Rouge
    kind: restaurant
    lat: 48.07476
    lng: 7.35898
    visitMinutes: 75
    description: {en: "Regional cooking on Rue des Écoles", ko: "구시가의 알자스 전통 요리"}
  - id: le-comptoir-de-georges
    name: Le Comptoir de Georges
    kind: restaurant
    lat: 48.07402
    lng: 7.35705
    visitMinutes: 75
    description: {en: "Alsatian meat dishes by the canal", ko: "운하 옆의 알자스 고기 요리"}
  - id: covered-market
    name: Covered Market
    nameKo: 콜마르 실내 시장
    kind: market
    lat: 48.0749
    lng: 7.36
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Munster cheese and pretzels by the water", ko: "물가 시장의 치즈와 프레첼"}
