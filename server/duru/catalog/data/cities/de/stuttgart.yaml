id: stuttgart
name: Stuttgart
nameKo: 슈투트가르트
localName: Stuttgart
aliases: [슈트트가르트]
country: DE
area: central
lat: 48.7784
lng: 9.18
timezone: Europe/Berlin
rank: 102
nights: {min: 0, usual: 1, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, family, friends]
tastes: [history, art, shopping]
scene: vineyard
palette: noon
description:
  en: Mercedes-Benz and Porsche each have a museum in their home town. Vineyards run down almost to the station.
  ko: 벤츠와 포르쉐의 고향이라 자동차 박물관이 둘이에요. 포도밭이 도심 가까이까지 내려와요.
activities:
  - {en: Mercedes-Benz Museum, ko: 벤츠 박물관}
  - {en: Porsche Museum, ko: 포르쉐 박물관}
  - {en: City Library, ko: 시립 도서관}
nearby:
  - {name: Tübingen, nameKo: 튀빙겐, lat: 48.5203, lng: 9.0536, travelMinutes: 50}
  - {name: Esslingen, nameKo: 에슬링겐, lat: 48.7396, lng: 9.3047, travelMinutes: 15}
  - {name: Ludwigsburg, nameKo: 루트비히스부르크, lat: 48.8973, lng: 9.1916, travelMinutes: 15}
passInfo:
  mainStation: Stuttgart Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Domestic trains need no reservation; TGV and ICE trains to Paris do.
    ko: 독일 국내선은 예약 없이 타고 파리행 TGV와 ICE는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
places:
  - id: mercedes-benz-museum
    name: Mercedes-Benz Museum
    nameKo: 메르세데스 벤츠 박물관
    kind: museum
    lat: 48.78855
    lng: 9.23376
    visitMinutes: 180
    closedOn: [mon]
    description: {en: "Spiral down from the very first car", ko: "최초의 자동차부터 나선으로 관람해요"}
  - id: porsche-museum
    name: Porsche Museum
    nameKo: 포르쉐 박물관
    kind: museum
    lat: 48.83446
    lng: 9.15195
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Racers and 911s beside the factory", ko: "공장 옆에 모은 911과 경주차"}
  - id: schlossplatz
    name: Schlossplatz
    nameKo: 슐로스 광장
    kind: square
    lat: 48.7785
    lng: 9.17991
    visitMinutes: 30
    description: {en: "Lawns and fountains before the New Palace", ko: "신궁전 앞 잔디와 분수 광장"}
  - id: city-library
    name: City Library
    nameKo: 슈투트가르트 시립 도서관
    kind: landmark
    lat: 48.7901
    lng: 9.1831
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "A white cube by Korean architect Eun Young Yi", ko: "이은영 건축가가 지은 하얀 도서관"}
  - id: staatsgalerie
    name: Staatsgalerie
    nameKo: 슈투트가르트 주립 미술관
    kind: gallery
    lat: 48.78023
    lng: 9.18688
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Schlemmer's Bauhaus ballet costumes", ko: "바우하우스 발레 의상과 피카소"}
  - id: tv-tower
    name: TV Tower
    nameKo: 슈투트가르트 TV 타워
    localName: Fernsehturm
    kind: viewpoint
    lat: 48.75575
    lng: 9.19017
    visitMinutes: 75
    description: {en: "The first concrete TV tower, from 1956", ko: "세계 최초의 콘크리트 TV 타워"}
  - id: ludwigsburg-palace
    name: Ludwigsburg Palace
    nameKo: 루트비히스부르크 궁전
    kind: palace
    lat: 48.9
    lng: 9.19583
    visitMinutes: 210
    isExcursion: true
    description: {en: "452 baroque rooms and fairy-tale gardens", ko: "방 452개와 동화 정원의 궁전"}
  - id: wilhelma
    name: Wilhelma
    nameKo: 빌헬마
    kind: amusement
    lat: 48.805
    lng: 9.205
    visitMinutes: 210
    description: {en: "Zoo and magnolias in a Moorish garden", ko: "무어풍 정원 속 동물원과 목련"}
  - id: old-castle
    name: Old Castle
    nameKo: 구궁전
    kind: museum
    lat: 48.77696
    lng: 9.1797
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Württemberg's crown and an arcaded court", ko: "뷔르템베르크 왕관이 있는 옛 성"}
  - id: kunstmuseum-stuttgart
    name: Kunstmuseum Stuttgart
    nameKo: 슈투트가르트 미술관
    kind: gallery
    lat: 48.7783
    lng: 9.1776
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Otto Dix inside a glass cube", ko: "유리 큐브 속 오토 딕스"}
  - id: state-opera
    name: State Opera
    nameKo: 슈투트가르트 국립 극장
    kind: theatre
    lat: 48.7803
    lng: 9.185
    visitMinutes: 150
    bookAhead: true
    description: {en: "The stage of Kang Sue-jin's ballet company", ko: "강수진이 활약한 발레단의 무대"}
  - id: weissenhof-estate
    name: Weissenhof Estate
    nameKo: 바이센호프 주택 단지
    kind: museum
    lat: 48.8006
    lng: 9.1775
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Le Corbusier's 1927 model house", ko: "르 코르뷔지에의 1927년 주택"}
  - id: wurttemberg-mausoleum
    name: Württemberg Mausoleum
    nameKo: 뷔르템베르크 영묘
    kind: viewpoint
    lat: 48.78194
    lng: 9.26861
    visitMinutes: 75
    description: {en: "A king's love token above the vineyards", ko: "포도밭 위에 세운 왕비의 영묘"}
  - id: stiftskirche
    name: Stiftskirche
    nameKo: 슈티프츠 교회
    kind: church
    lat: 48.7767
    lng: 9.17806
    visitMinutes: 20
    description: {en: "Two mismatched towers over the old centre", ko: "모양이 다른 두 탑의 교회"}
  - id: schillerplatz
    name: Schillerplatz
    nameKo: 실러 광장
    kind: square
    lat: 48.7772
    lng: 9.17847
    visitMinutes: 15
    description: {en: "Cobbles, the poet and a flower market", ko: "실러 동상과 꽃 시장의 광장"}
  - id: killesberg-park
    name: Killesberg Park
    nameKo: 킬레스베르크 공원
    kind: park
    lat: 48.8052
    lng: 9.17131
    visitMinutes: 75
    description: {en: "A cable-net tower and a small steam train", ko: "그물 전망탑과 꼬마 기차"}
  - id: solitude-palace
    name: Solitude Palace
    nameKo: 졸리튀데 궁전
    kind: palace
    lat: 48.78694
    lng: 9.08417
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "A rococo retreat on a wooded ridge", ko: "숲 능선 위의 로코코 별궁"}
  - id: feuersee
    name: Feuersee
    nameKo: 포이어 호수
    kind: landmark
    lat: 48.77331
    lng: 9.16459
    visitMinutes: 20
    description: {en: "St John's Church reflected in a pond", ko: "연못에 비치는 성 요한 교회"}
  - id: new-palace
    name: New Palace
    nameKo: 신궁전
    kind: palace
    lat: 48.7781
    lng: 9.18194
    visitMinutes: 15
    description: {en: "The baroque seat of Württemberg's kings", ko: "뷔르템베르크 왕들의 바로크 궁전"}
  - id: linden-museum
    name: Linden Museum
    nameKo: 린덴 박물관
    kind: museum
    lat: 48.7825
    lng: 9.17028
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "World cultures, with a Japanese tea house", ko: "세계 각지의 민속 유물"}
  - id: stuttgarter-staffele
    name: Stuttgarter Stäffele
    nameKo: 슈테펠레
    kind: restaurant
    lat: 48.77132
    lng: 9.16681
    visitMinutes: 75
    description: {en: "Maultaschen and Spätzle in snug rooms", ko: "독일식 만두 마울타셴과 슈페츨레"}
  - id: carls-brauhaus
    name: Carls Brauhaus
    nameKo: 칼스 브라우하우스
    kind: restaurant
    lat: 48.7797
    lng: 9.1799
    visitMinutes: 75
    description: {en: "Swabian plates right on Schlossplatz", ko: "슐로스 광장 앞 슈바벤 요리"}
  - id: biergarten-im-schlossgarten
    name: Biergarten im Schlossgarten
    nameKo: 슐로스가르텐 비어 가든
    kind: bar
    lat: 48.78463
    lng: 9.18608
    visitMinutes: 60
    description: {en: "Park benches near the station, in summer", ko: "중앙역 옆 공원의 여름 맥주 정원"}
  - id: brunnenwirt
    name: Brunnenwirt
    nameKo: 브루넨비르트
    kind: restaurant
    lat: 48.77269
    lng: 9.17948
    visitMinutes: 25
    description: {en: "The old quarter's currywurst counter", ko: "옛 동네의 명물 커리부어스트"}
  - id: udo-snack
    name: Udo Snack
    nameKo: 우도 스낵
    kind: restaurant
    lat: 48.77678
    lng: 9.17482
    visitMinutes: 20
    description: {en: "A tiny, long-running burger joint", ko: "오래 사랑받은 작은 버거 가게"}
  - id: markthalle-restaurant
    name: Markthalle Restaurant
    nameKo: 마르크트할레 레스토랑
    kind: restaurant
    lat: 48.77596
    lng: 9.17914
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Lunch inside the market hall", ko: "시장 건물 안에서 먹는 점심"}
  - id: konigstrasse
    name: Königstraße
    nameKo: 쾨니히 거리
    kind: shoppingStreet
    lat: 48.78
    lng: 9.17972
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "1.2 km of shops from the station", ko: "중앙역에서 1.2km 이어지는 쇼핑가"}
  - id: markthalle
    name: Markthalle
    nameKo: 마르크트할레
    kind: market
    lat: 48.77601
    lng: 9.17899
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "Delicacies in an Art Nouveau hall", ko: "아르누보 건물의 식료품 시장"}
  - id: breuninger
    name: Breuninger
    nameKo: 브로이닝거 백화점
    kind: departmentStore
    lat: 48.7745
    lng: 9.1805
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "The flagship of the local luxury chain", ko: "슈투트가르트 토박이 고급 백화점"}
  - id: outletcity-metzingen
    name: Outletcity Metzingen
    nameKo: 메칭겐 아웃렛
    kind: outlet
    lat: 48.5385
    lng: 9.2785
    visitMinutes: 240
    closedOn: [sun]
    isExcursion: true
    description: {en: "Hugo Boss's home town of outlets", ko: "휴고 보스 본사가 있는 아웃렛 도시"}
