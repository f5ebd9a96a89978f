id: zurich
name: Zurich
nameKo: 취리히
localName: Zürich
aliases: [쮜리히, Zuerich]
country: CH
area: alps
lat: 47.3744
lng: 8.541
timezone: Europe/Zurich
rank: 18
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [art, shopping, food]
scene: river-city
palette: spring
description:
  en: Guild houses line a river clean enough to swim in. Most Swiss journeys start at its main station.
  ko: 수영할 만큼 맑은 강을 따라 옛 길드 건물이 늘어서 있어요. 스위스 기차 여행이 시작되는 곳이에요.
activities:
  - {en: Old Town, ko: 구시가 산책}
  - {en: Lindt museum, ko: 린트 초콜릿 박물관}
  - {en: Lake Zurich, ko: 취리히 호수}
nearby:
  - {name: Schaffhausen, nameKo: 샤프하우젠, lat: 47.6967, lng: 8.6349, travelMinutes: 40}
  - {name: Rapperswil, nameKo: 라퍼스빌, lat: 47.2267, lng: 8.8167, travelMinutes: 40}
  - {name: Stein am Rhein, nameKo: 슈타인암라인, lat: 47.6594, lng: 8.8597, travelMinutes: 65}
passInfo:
  mainStation: Zürich HB
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Domestic trains need no reservation; TGV Lyria to Paris and EuroCity to Milan do.
    ko: 국내선은 예약 없이 타고 파리행 리리아와 밀라노행 유로시티는 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass also covers city transport and many museums.
    ko: 스위스 트래블 패스로 시내 교통과 여러 박물관도 이용해요.
places:
  - id: grossmunster
    name: Grossmünster
    nameKo: 그로스뮌스터
    kind: church
    lat: 47.37
    lng: 8.54417
    visitMinutes: 45
    description: {en: "Climb the Karlsturm above the river", ko: "쌍둥이 탑에 오르면 호수까지 보여요"}
  - id: lindenhof
    name: Lindenhof
    nameKo: 린덴호프
    kind: viewpoint
    lat: 47.37306
    lng: 8.54083
    visitMinutes: 30
    description: {en: "A linden-shaded terrace over the Limmat", ko: "사랑의 불시착에 나온 강변 언덕"}
  - id: fraumunster
    name: Fraumünster
    nameKo: 프라우뮌스터
    kind: church
    lat: 47.36972
    lng: 8.54111
    visitMinutes: 30
    description: {en: "Five tall windows by Chagall", ko: "샤갈의 스테인드글라스 다섯 점"}
  - id: lindt-home-of-chocolate
    name: Lindt Home of Chocolate
    nameKo: 린트 초콜릿 박물관
    kind: museum
    lat: 47.3184
    lng: 8.5511
    visitMinutes: 90
    bookAhead: true
    description: {en: "A 9 m chocolate fountain, and tastings", ko: "9m 초콜릿 분수와 시식"}
  - id: kunsthaus-zurich
    name: Kunsthaus Zürich
    nameKo: 취리히 미술관
    kind: gallery
    lat: 47.37028
    lng: 8.54806
    visitMinutes: 150
    closedOn: [mon]
    description: {en: "Giacometti, Munch and Monet's water lilies", ko: "자코메티와 뭉크, 모네의 수련"}
  - id: uetliberg
    name: Uetliberg
    nameKo: 위틀리베르크
    kind: viewpoint
    lat: 47.34972
    lng: 8.49028
    visitMinutes: 120
    description: {en: "City, lake and Alps from the local hill", ko: "도시와 호수, 알프스가 한눈에"}
  - id: swiss-national-museum
    name: Swiss National Museum
    nameKo: 스위스 국립 박물관
    kind: museum
    lat: 47.37902
    lng: 8.541
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Swiss history in a mock castle", ko: "중앙역 옆 성 모양의 역사 박물관"}
  - id: niederdorf
    name: Niederdorf
    nameKo: 니더도르프
    kind: district
    lat: 47.37332
    lng: 8.54379
    visitMinutes: 60
    description: {en: "The old town's lanes of bars and shops", ko: "식당과 가게가 모인 구시가 골목"}
  - id: burkliplatz
    name: Bürkliplatz
    nameKo: 뷔르클리 광장
    kind: square
    lat: 47.36694
    lng: 8.54083
    visitMinutes: 30
    description: {en: "Lake boats leave from this terrace", ko: "호수 유람선이 떠나는 광장"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 페터 교회
    kind: church
    lat: 47.3711
    lng: 8.54069
    visitMinutes: 15
    description: {en: "Its clock face is 8.7 m across", ko: "지름 8.7m의 거대한 시계판"}
  - id: polyterrasse
    name: Polyterrasse
    nameKo: 폴리테라세
    kind: viewpoint
    lat: 47.3761
    lng: 8.54652
    visitMinutes: 30
    description: {en: "A tiny red funicular to ETH's terrace", ko: "빨간 푸니쿨라로 오르는 대학 테라스"}
  - id: fifa-museum
    name: FIFA Museum
    nameKo: FIFA 박물관
    kind: museum
    lat: 47.36351
    lng: 8.53175
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The World Cup trophy and a giant pinball", ko: "월드컵 트로피를 볼 수 있어요"}
  - id: zurich-opera-house
    name: Zurich Opera House
    nameKo: 취리히 오페라 하우스
    kind: theatre
    lat: 47.365
    lng: 8.54694
    visitMinutes: 150
    bookAhead: true
    description: {en: "Opera on a broad lakeside square", ko: "호숫가 광장의 오페라 극장"}
  - id: museum-rietberg
    name: Museum Rietberg
    nameKo: 리트베르크 미술관
    kind: gallery
    lat: 47.35892
    lng: 8.53027
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Asian and African art in a park villa", ko: "공원 저택의 아시아·아프리카 미술"}
  - id: pavillon-le-corbusier
    name: Pavillon Le Corbusier
    nameKo: 르 코르뷔지에 파빌리온
    kind: museum
    lat: 47.35635
    lng: 8.55112
    visitMinutes: 45
    closedOn: [mon]
    description: {en: "His last building; closed in winter", ko: "거장의 마지막 건축, 겨울엔 닫아요"}
  - id: zurich-zoo
    name: Zurich Zoo
    nameKo: 취리히 동물원
    kind: amusement
    lat: 47.385
    lng: 8.57306
    visitMinutes: 210
    description: {en: "Walk through an indoor rainforest", ko: "실내 열대 우림을 걷는 동물원"}
  - id: augustinergasse
    name: Augustinergasse
    nameKo: 아우구스티너 골목
    kind: district
    lat: 47.37199
    lng: 8.53968
    visitMinutes: 20
    description: {en: "Carved bay windows hung with flags", ko: "깃발과 돌출 창이 예쁜 골목"}
  - id: cabaret-voltaire
    name: Cabaret Voltaire
    nameKo: 카바레 볼테르
    kind: gallery
    lat: 47.3715
    lng: 8.5439
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Dada was born in this room in 1916", ko: "1916년 다다이즘이 태어난 곳"}
  - id: museum-fur-gestaltung
    name: Museum für Gestaltung
    nameKo: 취리히 디자인 박물관
    kind: museum
    lat: 47.3828
    lng: 8.53637
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Swiss posters, type and product design", ko: "스위스 포스터와 타이포그래피"}
  - id: chinese-garden
    name: Chinese Garden
    nameKo: 중국 정원
    kind: park
    lat: 47.3544
    lng: 8.55194
    visitMinutes: 40
    description: {en: "Pavilions beside the lakeside lawns", ko: "호숫가 잔디밭 옆의 정자와 연못"}
  - id: beyer-clock-and-watch-museum
    name: Beyer Clock and Watch Museum
    nameKo: 바이어 시계 박물관
    kind: museum
    lat: 47.37092
    lng: 8.53854
    visitMinutes: 45
    closedOn: [sat, sun]
    description: {en: "Rare timepieces, weekday afternoons only", ko: "평일 오후에만 여는 시계 컬렉션"}
  - id: zeughauskeller
    name: Zeughauskeller
    nameKo: 초이크하우스켈러
    kind: restaurant
    lat: 47.37037
    lng: 8.53989
    visitMinutes: 75
    description: {en: "Sausages and rösti in a 1487 armoury", ko: "옛 무기고에서 먹는 소시지와 뢰스티"}
  - id: confiserie-sprungli
    name: Confiserie Sprüngli
    nameKo: 슈프륑글리
    kind: cafe
    lat: 47.36952
    lng: 8.53918
    visitMinutes: 45
    description: {en: "Hot chocolate and Luxemburgerli", ko: "핫초콜릿과 미니 마카롱"}
  - id: haus-hiltl
    name: Haus Hiltl
    nameKo: 힐틀
    kind: restaurant
    lat: 47.3733
    lng: 8.53675
    visitMinutes: 75
    description: {en: "Vegetarian since 1898; pay by weight", ko: "1898년에 문을 연 채식 뷔페"}
  - id: swiss-chuchi
    name: Swiss Chuchi
    nameKo: 스위스 추치
    kind: restaurant
    lat: 47.37318
    lng: 8.54368
    visitMinutes: 75
    description: {en: "Fondue and raclette all year", ko: "사계절 내내 퐁뒤와 라클레트"}
  - id: sternen-grill
    name: Sternen Grill
    nameKo: 슈테르넨 그릴
    kind: restaurant
    lat: 47.36728
    lng: 8.54556
    visitMinutes: 25
    description: {en: "Bratwurst with fierce mustard", ko: "매운 겨자를 곁들인 소시지"}
  - id: kronenhalle
    name: Kronenhalle
    nameKo: 크로넨할레
    kind: restaurant
    lat: 47.3675
    lng: 8.5457
    visitMinutes: 120
    bookAhead: true
    description: {en: "Veal in cream under original Chagalls", ko: "샤갈 원화 아래에서 먹는 송아지 요리"}
  - id: le-dezaley
    name: Le Dézaley
    nameKo: 르 데잘레
    kind: restaurant
    lat: 47.37063
    lng: 8.54379
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Vaud-style fondue by the Grossmünster", ko: "대성당 옆 보 지방식 퐁뒤"}
  - id: bahnhofstrasse
    name: Bahnhofstrasse
    nameKo: 반호프 거리
    kind: shoppingStreet
    lat: 47.37368
    lng: 8.53852
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Watches and fashion from station to lake", ko: "역에서 호수까지 이어지는 쇼핑가"}
  - id: freitag-tower
    name: Freitag Tower
    nameKo: 프라이탁 본점
    kind: store
    lat: 47.38567
    lng: 8.51939
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Tarpaulin bags in stacked containers", ko: "컨테이너를 쌓아 만든 가방 매장"}
  - id: schweizer-heimatwerk
    name: Schweizer Heimatwerk
    nameKo: 슈바이처 하이마트베르크
    kind: store
    lat: 47.374
    lng: 8.541
    visitMinutes: 30
    closedOn: [sun]
    description: {en: "Swiss-made crafts and toys", ko: "스위스산 공예품과 장난감"}
  - id: im-viadukt
    name: Im Viadukt
    nameKo: 임 비아둑트
    kind: shoppingStreet
    lat: 47.38775
    lng: 8.52622
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Boutiques and a food hall in rail arches", ko: "철도 아치 아래 상점과 식품관"}
  - id: teuscher
    name: Teuscher
    nameKo: 토이셔
    kind: store
    lat: 47.3757
    lng: 8.5379
    visitMinutes: 15
    description: {en: "The maker of champagne truffles", ko: "샴페인 트러플 초콜릿의 원조"}
