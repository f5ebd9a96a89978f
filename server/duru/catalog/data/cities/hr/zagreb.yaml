id: zagreb
name: Zagreb
nameKo: 자그레브
localName: Zagreb
country: HR
area: central
lat: 45.8131
lng: 15.9773
timezone: Europe/Zagreb
rank: 38
nights: {min: 1, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, friends]
tastes: [history, food, art]
scene: old-town
palette: spring
description:
  en: A hilltop old town looks over blue trams and café terraces. Mornings belong to the red parasols of Dolac market.
  ko: 언덕 위 구시가 아래로 파란 트램이 오가요. 아침에는 빨간 파라솔의 돌라츠 시장이 붐벼요.
activities:
  - {en: St Mark's Church, ko: 성 마르코 성당}
  - {en: Dolac Market, ko: 돌라츠 시장}
  - {en: Upper Town, ko: 그라데츠 산책}
nearby:
  - {name: Rastoke, nameKo: 라스토케, lat: 45.1211, lng: 15.5872, travelMinutes: 100}
  - {name: Plitvice Lakes, nameKo: 플리트비체, lat: 44.8804, lng: 15.616, travelMinutes: 140}
  - {name: Samobor, nameKo: 사모보르, lat: 45.8017, lng: 15.7108, travelMinutes: 40}
passInfo:
  mainStation: Zagreb Glavni kolodvor
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains between Zagreb and Split and night trains need a reservation.
    ko: 자그레브-스플리트 열차와 야간열차는 예약이 필요해요.
places:
  - id: st-marks-church
    name: St Mark's Church
    nameKo: 성 마르코 성당
    kind: church
    lat: 45.81611
    lng: 15.97389
    visitMinutes: 20
    description: {en: "Coats of arms in coloured roof tiles", ko: "문장을 수놓은 모자이크 지붕"}
  - id: ban-jelacic-square
    name: Ban Jelačić Square
    nameKo: 반 옐라치치 광장
    kind: square
    lat: 45.81306
    lng: 15.97722
    visitMinutes: 20
    description: {en: "Everyone meets under the horse's tail", ko: "기마상 아래가 만남의 장소예요"}
  - id: zagreb-cathedral
    name: Zagreb Cathedral
    nameKo: 자그레브 대성당
    kind: church
    lat: 45.81444
    lng: 15.97972
    visitMinutes: 30
    description: {en: "Twin spires, under repair since the 2020 quake", ko: "지진 뒤 복원 중인 쌍둥이 첨탑"}
  - id: museum-of-broken-relationships
    name: Museum of Broken Relationships
    nameKo: 실연 박물관
    kind: museum
    lat: 45.81517
    lng: 15.97358
    visitMinutes: 60
    description: {en: "Keepsakes of love affairs that ended", ko: "끝난 사랑이 남긴 물건과 사연"}
  - id: lotrscak-tower
    name: Lotrščak Tower
    nameKo: 로트르슈차크 탑
    kind: viewpoint
    lat: 45.81463
    lng: 15.97325
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "A cannon fires from it every noon", ko: "매일 정오에 대포를 쏘는 탑"}
  - id: stone-gate
    name: Stone Gate
    nameKo: 돌의 문
    kind: landmark
    lat: 45.8158
    lng: 15.9753
    visitMinutes: 10
    description: {en: "A candlelit shrine inside the town gate", ko: "화재를 견딘 성모화가 있는 성문"}
  - id: zagreb-funicular
    name: Zagreb Funicular
    nameKo: 자그레브 푸니쿨라
    kind: ride
    lat: 45.81427
    lng: 15.97308
    visitMinutes: 15
    description: {en: "66 m of track to the Upper Town", ko: "길이 66m의 짧은 케이블 열차"}
  - id: croatian-national-theatre
    name: Croatian National Theatre
    nameKo: 크로아티아 국립 극장
    kind: theatre
    lat: 45.8095
    lng: 15.97
    visitMinutes: 20
    description: {en: "A yellow neo-baroque opera house", ko: "노란 네오바로크 오페라 극장"}
  - id: zrinjevac
    name: Zrinjevac
    nameKo: 즈리네바츠 공원
    kind: park
    lat: 45.81028
    lng: 15.97806
    visitMinutes: 30
    description: {en: "Plane trees, fountains and a bandstand", ko: "플라타너스와 음악당이 있는 공원"}
  - id: mirogoj-cemetery
    name: Mirogoj Cemetery
    nameKo: 미로고이 묘지
    kind: park
    lat: 45.83569
    lng: 15.98444
    visitMinutes: 60
    description: {en: "Ivy-covered arcades and green domes", ko: "담쟁이 덮인 회랑이 아름다운 묘지"}
  - id: king-tomislav-square
    name: King Tomislav Square
    nameKo: 토미슬라브 광장
    kind: square
    lat: 45.8064
    lng: 15.9788
    visitMinutes: 20
    description: {en: "Lawns and the Art Pavilion by the station", ko: "중앙역 앞 잔디밭과 노란 전시관"}
  - id: botanical-garden
    name: Botanical Garden
    nameKo: 자그레브 식물원
    kind: park
    lat: 45.80486
    lng: 15.97178
    visitMinutes: 45
    description: {en: "Lily ponds and a red bridge; shut in winter", ko: "빨간 다리와 연못, 겨울엔 닫아요"}
  - id: museum-of-naive-art
    name: Museum of Naive Art
    nameKo: 나이브 미술관
    kind: gallery
    lat: 45.81542
    lng: 15.97333
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Village painters who worked on glass", ko: "농민 화가들이 유리에 그린 그림"}
  - id: zagreb-city-museum
    name: Zagreb City Museum
    nameKo: 자그레브 시립 박물관
    kind: museum
    lat: 45.81856
    lng: 15.97505
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Street models in a former convent", ko: "옛 수녀원에서 보는 도시의 역사"}
  - id: nikola-tesla-technical-museum
    name: Nikola Tesla Technical Museum
    nameKo: 니콜라 테슬라 기술 박물관
    kind: museum
    lat: 45.80417
    lng: 15.96417
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Live demonstrations of Tesla's coils", ko: "테슬라의 실험을 재현하는 곳"}
  - id: maksimir-park
    name: Maksimir Park
    nameKo: 막시미르 공원
    kind: park
    lat: 45.82964
    lng: 16.02047
    visitMinutes: 90
    description: {en: "Oak woods, lakes and the zoo", ko: "참나무 숲과 호수가 있는 큰 공원"}
  - id: museum-of-contemporary-art
    name: Museum of Contemporary Art
    nameKo: 현대 미술관
    kind: gallery
    lat: 45.77881
    lng: 15.98186
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Croatian avant-garde in New Zagreb", ko: "크로아티아 전위 미술 컬렉션"}
  - id: mestrovic-pavilion
    name: Meštrović Pavilion
    nameKo: 메슈트로비치 파빌리온
    kind: gallery
    lat: 45.80995
    lng: 15.98718
    visitMinutes: 30
    description: {en: "A round colonnade by the sculptor", ko: "조각가가 설계한 원형 전시관"}
  - id: st-catherines-church
    name: St Catherine's Church
    nameKo: 성 카타리나 성당
    kind: church
    lat: 45.8147
    lng: 15.9742
    visitMinutes: 15
    description: {en: "The terrace behind looks at the cathedral", ko: "뒤편 테라스가 대성당 전망 명소"}
  - id: tkalciceva-street
    name: Tkalčićeva Street
    nameKo: 트칼치체바 거리
    kind: foodStreet
    lat: 45.81732
    lng: 15.97631
    visitMinutes: 60
    description: {en: "Café terraces over a buried stream", ko: "노천카페가 끝없이 이어지는 거리"}
  - id: la-struk
    name: La Štruk
    nameKo: 라 슈트루크
    kind: restaurant
    lat: 45.81487
    lng: 15.9768
    visitMinutes: 50
    description: {en: "Only štrukli, baked sweet or savoury", ko: "치즈 파이 슈트루클리 전문점"}
  - id: vincek
    name: Vincek
    nameKo: 빈체크
    kind: dessert
    lat: 45.81328
    lng: 15.97334
    visitMinutes: 25
    description: {en: "Custard slices and chestnut purée", ko: "크림 케이크와 아이스크림 노포"}
  - id: nokturno
    name: Nokturno
    nameKo: 녹투르노
    kind: restaurant
    lat: 45.81482
    lng: 15.97692
    visitMinutes: 75
    description: {en: "Cheap pizza and risotto in a side lane", ko: "골목 안 저렴한 피자와 리소토"}
  - id: stari-fijaker
    name: Stari Fijaker
    nameKo: 스타리 피야케르
    kind: restaurant
    lat: 45.81382
    lng: 15.97077
    visitMinutes: 75
    description: {en: "Old Zagreb roasts and stuffed peppers", ko: "자그레브 전통 구이와 가정식"}
  - id: mali-medo
    name: Mali Medo
    nameKo: 말리 메도
    kind: bar
    lat: 45.81578
    lng: 15.97655
    visitMinutes: 60
    description: {en: "Local craft beer with grilled sausage", ko: "현지 수제 맥주와 소시지"}
  - id: heritage
    name: Heritage
    nameKo: 헤리티지
    kind: restaurant
    lat: 45.81082
    lng: 15.9798
    visitMinutes: 40
    description: {en: "Small bites from every Croatian region", ko: "크로아티아 각지의 한입 요리"}
  - id: pingvin
    name: Pingvin
    nameKo: 핑빈
    kind: restaurant
    lat: 45.8113
    lng: 15.97585
    visitMinutes: 15
    description: {en: "Late-night grilled sandwiches", ko: "늦은 밤까지 여는 샌드위치 가게"}
  - id: dolac-market
    name: Dolac Market
    nameKo: 돌라츠 시장
    kind: market
    lat: 45.81417
    lng: 15.9775
    visitMinutes: 45
    description: {en: "Fruit and honey under red parasols, mornings", ko: "아침에 가야 좋은 빨간 파라솔 시장"}
  - id: ilica
    name: Ilica
    nameKo: 일리차 거리
    kind: shoppingStreet
    lat: 45.8131
    lng: 15.9718
    visitMinutes: 60
    description: {en: "The long shopping street with the trams", ko: "트램이 다니는 긴 쇼핑 거리"}
  - id: oktogon
    name: Oktogon
    nameKo: 옥토곤
    kind: departmentStore
    lat: 45.8127
    lng: 15.9747
    visitMinutes: 20
    description: {en: "A glass-domed arcade with Croata ties", ko: "넥타이 가게가 있는 유리 돔 아케이드"}
  - id: britanski-trg-market
    name: Britanski Trg Market
    nameKo: 브리탄스키 광장 시장
    kind: market
    lat: 45.81306
    lng: 15.96472
    visitMinutes: 45
    description: {en: "Produce daily, antiques on Sunday", ko: "일요일엔 골동품 장이 서요"}
  - id: masarykova-street
    name: Masarykova Street
    nameKo: 마사리코바 거리
    kind: shoppingStreet
    lat: 45.81079
    lng: 15.97262
    visitMinutes: 30
    description: {en: "Croatian designers and shoe shops", ko: "현지 디자이너 숍과 구두 가게"}
