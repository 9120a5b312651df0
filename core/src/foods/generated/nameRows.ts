// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.
export const NAME_ROWS: string = `0 guinness
0% greek yoghurt
0.25 burger pound
0.25 cheese pounder
0.25 chicken
0.25 meal pounder
0.25 pounder
0.5 0.5
0.5 0.5 coffee
0.5 a chicken
0.5 chicken
0.5 chicken nando
1 3 coffee
1 bread
1% fat milk
2 j o
2% milk
3 bean salad
3 omega
4 cheese pizza
5% beef mince
5% mince
7 up
70% chocolate dark
8 after
8 v
85% chocolate dark
99
99 cone
99 cream ice
99 flake
_alcohol beer
_alcohol lager
_alcohol stout
_bun burger patty
_dairy yoghurt
_dressing mixed salad
_dressing salad
_fat greek yoghurt
_fat milk
_fat yoghurt
_gluten bread
_gluten toast
_lactose milk
_meat piece
_milk coffee
_milk tea
_sugar bull red
_sugar can drink energy large
_sugar chewing gum
_sugar cola
_sugar cordial
_sugar drink energy
_sugar drink soft
_sugar flavoured water
_sugar squash
a bratwurst roll
a cup soup
a jack snack
acai
acai bowl
actimel
activia
acv
adana
adana kebab
aero
aero mint
agave
agave syrup
ahead
ahead bar go
ahi
ahi tuna
aioli
air chip fryer
air popcorn popped
alcopop
ale
ale diet ginger
ale ginger
ale pale
ale pie steak
ale real
alfalfa
alfredo
alfredo chicken
alfredo fettuccine
alfredo sauce
alkoholfrey
alkoholfrey bier
all bran
all breakfast day
all breakfast day sandwich
allsort
allsort liquorice
almond
almond butter
almond butter toast
almond chocolate covered
almond coffee milk
almond croissant
almond drink
almond flaked
almond flour
almond ground
almond latte
almond latte milk
almond milk
almond milk porridge
almond milk unsweetened
aloo
aloo bombay
aloo gobi
aloo saag
alpen
alpen bar
alpro
altbier
amaretto
american
american biscuit
american cheese
american pancake
americano
americano milk
americano white
amstel
anchovy
angel
angel cake
angel delight
angel slice
antipasti
aperol
aperol spritz
apfel
apfelkuchen
apfelmus
apfelsaft
apfelschorle
apfelsine
apfelstrudel
apfeltasche
apfelwein
apple
apple cake
apple cider
apple cider vinegar
apple crisp
apple crumble
apple dried ring
apple green
apple juice
apple pie
apple puree
apple raw
apple red
apple ring
apple sauce
apple spritzer
apple stewed
apple strudel
apple tango
apple tart
apple turnover
appletiser
apricot
apricot danish
apricot dried
arancini
arctic
arctic roll
arepa
arme
arme ritter
arrabbiata
arrabbiata penne
arroz
arroz con pollo
artichoke
artichoke heart
artoi
artoi stella
arugula
asian
asian dumpling
asparagus
asparagus soup
assam
aubergine
aubergine dip
aubergine parmigiana
aufschnitt
average
average filling sandwich
avocado
avocado salad
avocado smashed
avocado smashed sourdough
avocado toast
ayran
baba
baba ganoush
baby carrot
baby corn
baby jelly
baby potato
baby spinach
baby tomato
babybel
bacardi
bacardi coke
back
back bacon
back bacon rasher
backfisch
bacon
bacon baguette
bacon bap
bacon bap egg
bacon bap sausage
bacon barm
bacon barm egg
bacon boiled
bacon burger
bacon cabbage
bacon cabbage potato
bacon canadian
bacon cheese turnover
bacon cheeseburger
bacon cheeseburger double
bacon chicken sandwich
bacon cob
bacon cob egg
bacon crisp smoky
bacon crispy
bacon egg
bacon egg mcmuffin
bacon egg muffin
bacon egg roll
bacon egg roll sausage
bacon egg sandwich
bacon egg sandwich sausage
bacon fry
bacon joint
bacon lentil soup
bacon lettuce sandwich tomato
bacon medallion
bacon muffin
bacon omelette
bacon rasher
bacon rasher streaky
bacon roll
bacon roll sausage
bacon sandwich
bacon sandwich sausage
bacon streaky
bacon turkey
bag chip
bag soup
bag spice
bagel
bagel cheese cream
bagel cheese cream salmon
bagel chip
bagel cinnamon raisin
bagel everything
bagel lox
bagel salmon smoked
bagel sesame
baguette
baguette banh mi
baguette blt
baguette breakfast
baguette brie
baguette cheese
baguette cheese ham
baguette chicken
baguette egg
baguette filled
baguette garlic
baguette ham
baguette pizza
baguette sausage
baguette tuna
bailey
bake
bake bean sausage
bake broccoli
bake cheese onion
bake cheese potato
bake chicken
bake chicken pasta
bake pasta
bake pasta tuna
bake potato
bake steak
bake tuna
bake vegetable
baked bean
baked bean cheese potato
baked bean potato
baked bean toast
baked cheese potato
baked chicken
baked chip oven
baked crisp
baked egg
baked fish
baked mayonnaise potato tuna
baked oat
baked potato
baked potato tuna
baked salmon
baked ziti
bakewell
bakewell cherry
bakewell slice
bakewell tart
baklava
ball
ball chicken
ball chocolate malt
ball dough
ball energy
ball lindt
ball protein
ball rice
ball stuffing
ballygowan
balsamic
balsamic dressing
balsamic vinegar
balti
balti chicken
balti lamb
balti prawn
balti vegetable
bamboo
bamboo shoot
banana
banana bread
banana cake
banana chip
banana cream pie
banana milkshake
banana muffin
banana pancake
banana sandwich
banana smoothy
banane
bananen
banger
banger mashed
banh
banjo
banjo egg
banoffee
banoffee pie
bao
bao bun
bap
bap breakfast
bap cheese
bap egg
bap egg sausage
bap ham
bap sausage
bar breakfast
bar brunch
bar bubbly chocolate flaked or
bar cake
bar candy
bar caramel chocolate
bar cereal
bar cereal chocolate
bar cereal filled fruit
bar chewy
bar chocolate
bar chocolate coconut
bar chocolate cream filled
bar chocolate honeycomb
bar chocolate peanut
bar chocolate wafer
bar clif
bar club
bar cream ice
bar date
bar doom
bar eat natural
bar energy
bar fruit nut
bar fulfil
bar gold
bar granola
bar grenade
bar k special
bar kind
bar lion
bar mar
bar muesli
bar nakd
bar nut
bar oat
bar peanut
bar protein
bar quest
bar rocky
bar snack
bar trek
bara
bara brith
barbecue chicken
barbecue chicken pizza
barbecue chip
barbecue rib
barbecue sauce
barley
barley pearl
barm
barm cake
barm chip
barm egg sausage
barmbrack
barry
barry tea
basa
basil
basil pasta tomato
basil soup tomato
basmati
basmati rice
bass
bass sea
batch
batch bread
battenberg
batter
batter cod
batter fish
batter sausage
battered breaded fish or
battered chicken
battered chip cod
battered chip fish
battered cod
battered haddock
battered sausage
bauernfruhstuck
beamish
bean
bean beef black sauce
bean black
bean black chicken sauce
bean black eyed
bean black soup
bean borlotti
bean broad
bean burger
bean burrito
bean burrito cheese
bean butter
bean cannellini
bean cheese jacket potato
bean cheese melt sausage
bean chilli
bean chocolate
bean curd
bean edamame
bean fava
bean french
bean garbanzo
bean green
bean haricot
bean heinz
bean jacket potato
bean jelly
bean kidney
bean melt sausage
bean mixed
bean pinto
bean red
bean refried
bean rice
bean runner
bean salad
bean soup
bean soya
bean sprout
bean stew
bean string
bean toast
bean white
bear
bear gummy
bear pom
bearnaise
bechamel
beck
beef
beef bourguignon
beef braised
beef broth
beef burger
beef burrito
beef casserole
beef chilli
beef chilli crispy
beef chow mein
beef cooked lean mince
beef cooked mince
beef corn
beef corned
beef corned hash
beef corned pasty
beef corned sandwich
beef crisp onion
beef curry
beef deli
beef dinner roast
beef fried rice
beef fry stir
beef fry stir vegetable
beef gravy
beef ground
beef ground lean
beef guinness stew
beef jerky
beef lasagne
beef lean mince
beef lean mince raw
beef madra
beef mince
beef mince raw
beef noodle
beef olive
beef patty
beef pie
beef raw
beef roast
beef roast sandwich
beef roast sliced
beef roulade
beef salad
beef salt
beef sandwich
beef sausage
beef soup vegetable
beef steak
beef stew
beef stroganoff
beef taco
beef wellington
beer
beer craft
beer dark
beer ginger
beer light
beer root
beer strong
beer wheat
beer zero
beeren
beet
beetroot
beetroot juice
beetroot soup
beilagensalat
belegte
belegte bread
belegte roll
belgian
belgian bun
belgian waffle
bell
bell pepper
belly
belly pork
belvita
belvita biscuit breakfast
ben
ben jerry
benedict
benedict egg
benny
benny egg
bergkase
berliner
berry
berry cream
berry frozen
berry goji
berry mixed
berry smoothy
berry yoghurt
bete
bete rote
beyond
beyond burger
bhaji
bhaji onion
bhuna
bhuna chicken
bhuna lamb
bhuna prawn
bibimbap
bienenstich
bier
bifi
bigo
biltong
bircher
bircher muesli
birne
birnen
birra
birra moretti
birthday
birthday cake
biryani
biryani chicken
biryani lamb
biryani vegetable
biscoff
biscotti
biscuit
biscuit bourbon
biscuit breakfast
biscuit breakfast sandwich
biscuit butter
biscuit buttermilk
biscuit cheese
biscuit chocolate
biscuit chocolate sandwich
biscuit club
biscuit cream
biscuit digestive
biscuit ginger
biscuit gravy
biscuit malted milk
biscuit mary
biscuit milk wheat
biscuit oat
biscuit penguin
biscuit plain
biscuit rich tea
biscuit sausage
biscuit shortbread
biscuit wafer
biscuit water
biscuit wheat
bismarck
bismarck herring
bisque
bisque lobster
bisto
bite cheese
bite chicken
bite egg
bitter
bitter lemon
bitter shandy
blaa
black bread
black cider
black coffee
black coffee sugar
black eyed pea
black forest gateau
black forest ham
black long
black olive
black pepper
black pudding
black pudding white
black tea
blackberry
blackcurrant
blackcurrant juice
blackcurrant squash
blanc
blanc sauvignon
blanket
blanket pig
blaubeeren
bleu
bleu cordon
blini
blondy
blood
blood orange
blood sausage
bloody
bloody mary
bloomer
blt
blt sandwich
blue
blue cheese
blue cheese dip
blue cheese dressing
blue riband
blueberry
blueberry muffin
blueberry pancake
blueberry pie
blueberry yoghurt
blumenkohl
blutwurst
bmt
bmt italian
board
board cheese
boba
bock
bockwurst
bohnen
boiled carrot
boiled egg
boiled egg hard
boiled egg salad
boiled egg soft
boiled egg soldier
boiled potato
boiled rice
boiled sweet
boiled vegetable
bok
bok choy
bologna
bologna sandwich
bolognese
bolognese pasta
bolognese sauce
bolognese spaghetti
bombay
bombay mix
bombay potato
bonbon
bone
bone broth
bone steak t
boost
borek
borlotti
borscht
bottle cola
bottled
bottled water
bouillon
bounty
bourbon
bourbon chocolate
bourbon cream
bourbon whisky
bourguignon
bournville
boursin
bovril
bowl buddha
bowl burrito
bowl burrito chicken
bowl cereal
bowl chicken rice
bowl chipotle
bowl fruit
bowl grain
bowl poke
bowl smoothy
bowl teriyaki
box chilli salt
box kebab
box munchy
box snack
box spice
boxty
brack
brack tea
braeburn
braised cabbage red
bran
bran cereal
bran flake
bran muffin
bran oat
bran raisin
bran sultana
brandy
brandy coke
branston
branston pickle
brat
bratensosse
brathahnchen
bratkartoffeln
bratwurst
bratwurst roll
bratwurste
brava
brava patata
brazil
brazil nut
bread
bread brown
bread brown irish
bread brown soda
bread bun
bread butter
bread butter pudding
bread buttered
bread cake
bread cheese
bread cold cut
bread courgette
bread crusty
bread dumpling or suet
bread eggy
bread french
bread french pizza
bread fried
bread fruit
bread garlic
bread garlic naan
bread garlic pizza
bread granary
bread italian
bread jam
bread lentil
bread malt
bread marmelade
bread multigrain
bread naan
bread nut
bread pitta
bread potato
bread pudding
bread pumpkin
bread raisin
bread roll
bread rye
bread sauce
bread seeded
bread sliced
bread soda
bread sourdough
bread spelt
bread tiger
bread turkish
bread wheaten
bread white
bread wholemeal
bread wurst
breadcrumb
breaded chicken
breaded chicken fillet
breaded cod
breaded cutlet
breaded fish
breaded haddock
breaded prawn
breadstick
breakaway
breakfast burrito
breakfast cereal
breakfast cooked
breakfast egg muffin
breakfast english
breakfast english full
breakfast english tea
breakfast fried
breakfast full
breakfast full irish
breakfast full scottish
breakfast irish
breakfast large
breakfast muffin
breakfast muffin sausage
breakfast roll
breakfast sandwich
breakfast sausage
breakfast smoothy
breakfast taco
breakfast vegetarian
breakfast wrap
bream
bream sea
breast
breast chicken
breast chicken cooked
breast chicken fillet
breast chicken raw
breast duck
breast turkey
brek
brek ready
brew
brew cold
breze
brezel
brezeln
brezn
bridy
brie
brie cheese
brie sandwich
brine
brine tuna
brioche
brioche bun
brioche roll
brisket
brith
broad
broccoli
broccoli cheddar soup
broccoli quiche
broccoli soup
broccoli soup stilton
broccolini
brokkoli
broth
broth chicken
broth chicken soup
broth scotch
broth vegetable
brotzeit
brown butter toast
brown buttered toast
brown cooked rice
brown hash
brown pasta
brown rice
brown roll
brown sauce
brown sugar
brown toast
browny
browny chocolate
bru
bru diet irn
bru irn
bruhe
brulee
brulee creme
bruschetta
brussel
brussel sprout
bubble
bubble squeak
bubble tea
bubbly
buckwheat
buckwheat noodle
bud
bud light
buddha
budweiser
bueno
bueno kinder
buffalo
buffalo wing
buffet
builder
builder tea
bulette
buletten
bulgogi
bulgur
bulgur salad
bulgur wheat
bull
bull red
bull red vodka
bulletproof
bulletproof coffee
bulmer
bun
bun burger
bun chelsea
bun cinnamon
bun cream
bun cross hot
bun currant
bun dog hot
bun iced
bun krispy rice
bun pork
bun rock
bun steamed
bun sweet
bunless
bunless burger
burdock
burdock dandelion
burek
burger
burger cheese
burger chicken
burger chicken fillet
burger chicken grilled
burger child meal
burger chip
burger double
burger fish
burger fry
burger halloumi
burger impossible
burger king whopper
burger large macaroni
burger meal
burger mushroom
burger patty
burger plant
burger salmon
burger sauce
burger turkey
burger vegan
burger vegetable
burger vegetarian
burger zinger
burrata
burrito
burrito chicken
burrito vegetable
butter
butter cashew
butter chicken
butter clarified
butter coffee
butter cooky peanut
butter croissant
butter crunchy peanut
butter cup peanut
butter granary toast
butter jam toast
butter jelly peanut sandwich
butter light
butter marmalade toast
butter nut
butter peanut
butter peanut sandwich
butter peanut smooth
butter peanut toast
butter pie
butter pretzel
butter seed
butter seed sunflower
butter toast
butter toast wholemeal
butterbrezel
butterbrot
buttercream
buttered popcorn
buttered toast
buttered toast wholemeal
butterkase
butterkek
buttermilk
butternut
butternut soup squash
butternut squash
buttery
buttery cracker
button
button chocolate
button mushroom
cabbage
cabbage chinese
cabbage cooked
cabbage raw
cabbage red
cabbage roll
cabbage savoy
cabbage soup
cabbage stuffed
cabbage white
cabernet
cabernet sauvignon
cacao
cacao nib
cacciatore
cacciatore chicken
cacik
cadbury
caesar
caesar chicken salad
caesar chicken wrap
caesar dressing
caesar salad
cafe lait
caffe
caffe latte
caffe mocha
caipirinha
cajun chicken
cake
cake carrot
cake chocolate
cake chocolate fudge
cake christma
cake coffee
cake coffee walnut
cake corn
cake cornflake
cake crab
cake cream
cake crumb
cake drizzle lemon
cake eccle
cake fairy
cake fish
cake fruit
cake ginger
cake iced
cake jaffa
cake krispy rice
cake lemon
cake madeira
cake marble
cake plum
cake potato
cake pound
cake red velvet
cake rice
cake rock
cake sponge
cake sponge victoria
cake vanilla
cake welsh
calamari
calamari ring
california
california roll
calippo
calzone
camembert
camembert cheese
camomile
camomile tea
can drink energy large
canadian
canderel
candy
candy hard
canned cocktail fruit
canned coconut milk
canned fruit
canned oil tuna
canned peach
canned salmon
canned spaghetti
canned tomato
canned tuna water
cannellini
cannelloni
canola
canola oil
cantaloupe
caper
cappuccino
cappuccino coffee
cappuccino milk oat
cappuccino oat
cappuccino skinny
caprese
caprese sandwich
capri
capri sun
capsicum
captain
captain morgan
caramel
caramel creme
caramel dairy milk
caramel digestive
caramel galaxy
caramel latte
caramel macchiato
caramel popcorn
caramel sauce
caramel shortbread
caramel slice
caramel square
caramel wafer
caramelised
caramelised onion
carbonara
carbonara chicken
carbonara pasta
carbonara spaghetti
carbonated
carbonated water
carling
carlsberg
carne
carne chilli con
carne chilli con rice
carne chilli sin
carnita
carp
carrot
carrot cooked
carrot coriander soup
carrot juice
carrot mashed parsnip
carrot mashed swede
carrot pea
carrot raw
carrot roast
carrot soup
carrot stick
carvery
carvery dinner
carvery lunch
cashew
cashew chicken
cashew chicken nut
cashew milk
cashew nut
cassava
casserole
casserole chicken
casserole sausage
casserole tuna
casserole vegetable
cassoulet
catfish
cathedral
cathedral city
cauliflower
cauliflower cheese
cauliflower rice
cauliflower soup
cava
cavolo
cavolo nero
celebration
celeriac
celery
celery juice
celery stick
cereal
cereal chocolate
cereal crisped rice
cereal hoop
cereal milk
cereal sugary
cevapcici
ceviche
chai
chai latte
chai masala
chai tea
challah
chamomile
chamomile tea
champ
champagne
champignon
chana
chana masala
chapati
char
char pork siu
charcutery
chard
chard swiss
chardonnay
chasseur
chasseur chicken
cheddar
cheddar cheese
cheddar cracker
cheddar light
cheddar mature
cheddar mini
cheddar sandwich
cheerio
cheerio honey nut
cheese
cheese cheshire
cheese chip
cheese chip curry
cheese chip garlic
cheese cottage
cheese cracker
cheese cream
cheese cream light
cheese crisp onion
cheese croissant
cheese croissant ham
cheese curd
cheese dip
cheese egg sandwich
cheese feta
cheese flan
cheese fondue
cheese goat
cheese goat salad
cheese grated
cheese grilled
cheese grilled sandwich
cheese grilling
cheese ham jambon
cheese ham omelette
cheese ham panini
cheese ham pastry
cheese ham roll
cheese ham sandwich
cheese ham sandwich toasted
cheese ham toasty
cheese ham wrap
cheese hard
cheese jack pepper
cheese jacket potato
cheese lancashire
cheese light
cheese macaroni
cheese mini
cheese mozzarella
cheese naan
cheese nacho
cheese omelette
cheese onion pasty
cheese onion pie
cheese onion roll
cheese onion sandwich
cheese onion slice
cheese onion tayto
cheese onion toasty
cheese onion walker
cheese open sandwich
cheese panini
cheese parmesan
cheese pasta
cheese pasty
cheese philly steak
cheese pickle sandwich
cheese pie
cheese pie potato
cheese pizza
cheese pizza tomato
cheese ploughman sandwich
cheese processed slice
cheese puff
cheese quesadilla
cheese raclette
cheese roll
cheese salad
cheese salad sandwich
cheese sandwich
cheese sandwich toasted
cheese sandwich tomato
cheese sandwich turkey
cheese sauce
cheese scone
cheese sheep
cheese slice
cheese soft
cheese spatzle
cheese spread
cheese steak sub
cheese stick
cheese straw
cheese string
cheese swiss
cheese toast
cheese toasty
cheese toasty tomato
cheese triangle
cheese twist
cheese wrap
cheeseburger
cheeseburger double
cheesecake
cheesecake strawberry
cheesesteak
cheesesteak philly
cheestring
cheesy
cheesy chip
cheesy fry
cheesy mashed
cheesy pasta
cheeto
cheez
cheez it
chef
chef salad
chelsea
cherry
cherry cola
cherry juice
cherry max pepsi
cherry pie
cherry tomato
cherry yoghurt
cheshire
chestnut
chestnut mushroom
chestnut roast
chestnut water
chevre
chew
chew fruit
chewing
chewing gum
chewy
chewy sweet
chia
chia pudding
chia pudding seed
chia seed
chicken
chicken chilli salt
chicken chilli sweet wrap
chicken chinese
chicken chinese curry
chicken chip
chicken chop suey
chicken chow mein
chicken coronation
chicken coronation sandwich
chicken cream sauce
chicken cream soup
chicken creamy
chicken crispy
chicken crispy sandwich
chicken crispy wrap
chicken curry
chicken curry green
chicken curry green thai
chicken curry katsu
chicken curry korma
chicken curry red
chicken curry red thai
chicken curry rice
chicken curry thai
chicken curry tikka
chicken cutlet
chicken deli
chicken dhansak
chicken dinner
chicken dinner roast
chicken dipper
chicken doner
chicken doner kebab
chicken doner wrap
chicken dopiaza
chicken drumstick
chicken dumpling
chicken enchilada
chicken escalope
chicken fajita
chicken fajita wrap
chicken fillet
chicken fillet roll
chicken finger
chicken fricassee
chicken fried
chicken fried rice
chicken fried southern
chicken fried southern wrap
chicken fried steak
chicken fry stir
chicken fry stir vegetable
chicken general tso
chicken goujon
chicken gravy
chicken grilled
chicken grilled salad
chicken hunter
chicken jalfrezi
chicken jerk
chicken josh rogan
chicken katsu
chicken kebab
chicken kebab shish
chicken kiev
chicken korma
chicken kung pao
chicken kyiv
chicken leek pie
chicken leg
chicken lemon
chicken liver
chicken madra
chicken masala tikka
chicken mayonnaise
chicken mayonnaise sandwich
chicken mcnugget
chicken mince
chicken mushroom noodle pot
chicken mushroom pie
chicken mushroom slice
chicken nando
chicken noodle
chicken noodle soup
chicken nugget
chicken or sausage turkey
chicken orange
chicken pakora
chicken panini
chicken parmesan
chicken parmigiana
chicken pasta
chicken pasta pesto
chicken pasta salad
chicken pasty
chicken pathia
chicken pepper salt
chicken peri peri
chicken pie
chicken pie pot
chicken piece
chicken piri piri
chicken pizza
chicken popcorn
chicken quesadilla
chicken raw thigh
chicken rice
chicken rice soup
chicken rice teriyaki
chicken rice vegetable
chicken risotto
chicken roast
chicken roast skin
chicken roll
chicken rotissery
chicken royale
chicken saag
chicken salad
chicken salad sandwich
chicken salad wrap
chicken samosa
chicken sandwich
chicken sandwich stuffing
chicken sandwich tikka
chicken satay
chicken sausage
chicken schnitzel
chicken select
chicken sesame
chicken shawarma
chicken shish
chicken skewer
chicken slice
chicken sliced
chicken soup
chicken soup sweetcorn
chicken soup vegetable
chicken sour sweet
chicken stew
chicken strip
chicken sub
chicken sub teriyaki
chicken subway teriyaki
chicken supreme
chicken szechuan
chicken taco
chicken tagine
chicken tandoori
chicken tender
chicken teriyaki
chicken thigh
chicken tikka
chicken tikka wrap
chicken traybake
chicken vegan
chicken vegetable
chicken vindaloo
chicken whole
chicken wing
chicken wrap
chickpea
chickpea curry
chickpea roast
chickpea salad
chickpea stew
chicory
child
chilli
chilli crisp sweet
chilli dog
chilli nacho
chilli pepper
chilli rice
chilli sauce
chilli sauce sweet
chilli turkey
chilli vegetable
chilli vegetarian
chinese takeaway
chip
chip chip shop
chip chipper
chip chippy
chip chocolate
chip chocolate cooky
chip chocolate muffin
chip chunky
chip cod
chip corn
chip cream onion sour
chip curry
chip curry sauce
chip currywurst
chip cut thick
chip dip
chip dip tortilla
chip doner meat
chip egg
chip egg gammon
chip egg ham
chip fish
chip french fry
chip gravy
chip guacamole
chip haddock
chip kale
chip kebab meat
chip kettle
chip nacho
chip oven
chip paprika
chip pepper salt
chip peri peri
chip pie
chip pitta
chip plantain
chip potato
chip potato sweet
chip roll
chip salsa
chip salt vinegar
chip sandwich
chip sausage
chip schnitzel
chip serving
chip steak
chip taco
chip tortilla
chipolata
chipotle
chipper
chive
chocolat
chocolat pain
chocolate
chocolate cooky
chocolate cream ice
chocolate croissant
chocolate dark
chocolate dark digestive
chocolate dessert
chocolate digestive
chocolate digestive milk
chocolate double muffin
chocolate doughnut
chocolate drinking
chocolate eclair
chocolate egg
chocolate egg fondant
chocolate finger
chocolate frog
chocolate fruit nut
chocolate hazelnut
chocolate hobnob
chocolate hot
chocolate hot instant
chocolate hot machine vending
chocolate hot milk
chocolate hot water
chocolate ice
chocolate kinder
chocolate milk
chocolate milkshake
chocolate mint
chocolate mousse
chocolate muffin
chocolate nut
chocolate orange
chocolate peanut
chocolate plain
chocolate protein shake
chocolate pudding
chocolate raisin
chocolate sandwich spread
chocolate sauce
chocolate shake
chocolate spread
chocolate spread toast
chocolate syrup
chocolate twist
chocolate white
chocolates
chocolates filled
chocolates rose
choi
choi pak
chop
chop lamb
chop loin pork
chop pork
chop pork raw
chopped fruit
chopped tomato
chorizo
chorizo sausage
chow
chow mein
chow mein prawn
chow mein special
chow mein vegetable
chowder
chowder clam
chowder corn
chowder seafood
choy
christma
christma dinner
christma pudding
chunk pineapple
chunk tuna
chunky kat kit
chunky kitkat
churro
chutney
chutney mango
chutney onion
chutney or pickle
ciabatta
cider
cider hard
cider vinegar
cilantro
cinnamon
cinnamon roll
cinnamon swirl
city
clam
clarified
clementine
clif
clotted
clotted cream
clotted cream jam scone
cloudy
cloudy lemonade
clove
clove garlic
club
club lemon
club mate
club orange
club sandwich
club soda
cluster
cluster oat
cob
cob corn
cob sausage
cobb
cobb salad
cobbler
coca
coca cola
cockle
cocktail
cocktail crisp prawn
cocktail fruit
cocktail prawn
cocktail prawn walker
cocktail sausage
coco
coco pop
cocoa
cocoa powder
coconut
coconut cream
coconut curry
coconut desiccated
coconut drink milk
coconut flake
coconut latte
coconut milk
coconut oil
coconut rice
coconut water
coconut yoghurt
cod
cod fish
cod fish white
cod fishcake
cod liver oil
cod loin
cod raw
coddle
coddle dublin
coffee
coffee cream
coffee creamer
coffee decaf
coffee drip
coffee filter
coffee iced
coffee instant
coffee instant milk
coffee latte
coffee machine vending
coffee mate
coffee milk
coffee milk oat
coffee milk plant
coffee milk soya
coffee milk sugar
coffee milky
coffee mocha
coffee schwarzer
coffee sugar
coffee sugar white
coffee turkish
coffee white
coffee whitener
cognac
coke
coke daniel jack
coke diet
coke diet rum
coke diet vodka
coke diet whisky
coke jack
coke jd
coke rum
coke vodka
coke whisky
coke zero
cola
cola diet
cola light
cola orange
cola spirit
cola zero
colada
colada pina
colby
colcannon
cold cut
cold cut sub
cold meat platter
coleslaw
coley
collagen
collagen powder
collard
collard green
comfort
comfort southern
compote
compote fruit
comte
con
condensed
condensed milk
cone
cone cream ice
cone cream ice wrapped
cooked green
cooked ham
cooked lamb mince
cooked mince pork
cooked mince turkey
cooked noodle
cooked noodle rice
cooked onion
cooked pasta
cooked pasta wholemeal
cooked rice
cooked rice white
cooked spinach
cooking
cooking oil
cooky
cooky cream dough ice
cooky oatmeal
cooky oatmeal raisin
cooky oreo
cooky sugar
coor
coor light
coq
coq vin
cordial
cordial elderflower
cordial lime
cordon
coriander
corn
corn dog
corn flake
corn fritter
corn kettle
corn tortilla
cornbread
corned
corner
corner muller
cornetto
cornflake
cornflake crunchy nut
cornichon
cornish
cornish pasty
corny
corona
coronation
cortado
cos
cosmopolitan
cotta
cotta panna
cottage
cottage pie
cough
cough drop
cough sweet
courgette
courgette fritter
courgette noodle
courgetti
couscous
couscous salad
covered
cow
cow laughing
crab
crab leg
crab meat
crab stick
cracker
cracker cream
cracker goldfish
cracker graham
cracker prawn
cracker rice
cracker ritz
cracker rye
cracker seeded
cracker wholemeal
crackling
craisin
cranberry
cranberry dried
cranberry juice
cranberry sauce
cranberry vodka
cream
cream crisp onion sour
cream custard
cream dip sour
cream double
cream doughnut
cream egg
cream full milk
cream heavy
cream ice
cream ice luxury
cream ice sandwich
cream ice strawberry
cream ice sundae
cream ice vanilla
cream irish
cream jam scone
cream light
cream liqueur
cream mushroom soup
cream pasta sauce
cream pouring
cream puff
cream salad
cream sauce
cream single
cream slice
cream soda
cream soup tomato
cream sour
cream soured
cream spray
cream squirty
cream strawberry
cream tea
cream wheat
cream whipped
cream whipping
creamed potato
creamed spinach
creamer
creamy dressing
creamy pasta
creme
creme egg
creme fraiche
crepe
cress
cress egg sandwich
crisp
crisp deal drink meal sandwich
crisp deal meal
crisp flavoured
crisp king
crisp lentil
crisp ready salted
crisp salt vinegar
crisp sandwich
crisp stacked
crisp tayto
crisp toffee
crisp vegetable
crispbread
crisped
crispy duck
crispy rice
croissant
croque
croque monsieur
croquette
croquette potato
cross
crouton
crudite
crumb
crumble
crumble fruit
crumble rhubarb
crumpet
crunchy
crunchy muesli
crunchy nut
crust
crust pie
crust pizza stuffed
crust pizza thin
crusty roll
cube ice
cucumber
cucumber pickled
cucumber salad
cucumber salad tomato
cucumber sandwich
cucumber sandwich tuna
cucumber water
cullen
cullen skink
cumberland
cumberland sausage
cup fruit
cup noodle
cup soup
cupcake
cupcake red velvet
cuppa
cuppa soup
cuppa tea
curd
curd lemon
cured
cured ham
curly
curly fry
curly wurly
currant
curry
curry fish
curry goat
curry green
curry green thai
curry katsu
curry king prawn
curry lamb
curry lentil
curry massaman
curry paneer
curry potato sweet
curry prawn
curry red
curry red thai
curry rice
curry sauce
curry sausage
curry thai
curry tofu
curry vegetable
currywurst
currywurst pomme
custard
custard doughnut
custard egg
custard slice
custard tart
cut
cut oat steel
cutlet
cutlet lamb
daim
daiquiri
dairy
dairy milk
dairylea
dairylea triangle
dal
dal lentil
dal tarka
dandelion
daniel
daniel jack
danish
danish maple pecan
danish pastry
danish pecan
dark lindt
date
date medjool
dauphinoise
dauphinoise potato
day
daz
daz haagen
deal
deal drink meal
deal meal
deal meal sandwich
decaf
decaf tea
decker
decker double
deli meat
deli turkey
delight
delight turkish
demerara
desiccated
desperado
dessert
dessert gelatin
dessert wine
devilled
devilled egg
dew
dew mountain
dhansak
dick
dick spotted
diet dr pepper
diet drink energy
diet drink fizzy
diet drink sport
diet lemonade
diet mixer spirit
diet orangeade
diet pepsi
diet soda
diet squash
diet tonic water
diet yoghurt
digestive
dijon
dijon mustard
dill
dill pickle
diluted
diluted orange
diluted squash
diluting
diluting juice
dim
dim sum
dinner frozen
dinner ham turkey
dinner lamb roast
dinner pork roast
dinner roast
dinner roast turkey
dinner roll
dinner sunday
dinner turkey
dinner tv
dip
dip garlic
dip onion
dip yoghurt
dipper
dippy
dippy egg
disco
dodger
dodger jammy
dog
dog hot
dog hot sausage
dolma
dolmade
domino
domino pizza
doner
doner durum
doner kebab
doner kebab lamb
doner lamb
doner meat
doner wrap
donerteller
doom
dopiaza
dorito
dory
dory hunky
dosa
double gloucester
dough
doughnut
doughnut glazed
doughnut jam
doughnut jelly
doughnut ring
doughnut sugar
dr
dr pepper
dragon
dragon fruit
dressing
dressing french
dressing honey mustard
dressing island thousand
dressing italian
dressing light
dressing ranch
dressing salad
dressing salad side
dressing yoghurt
dried fig
dried fruit
dried fruit mixed
dried lentil
dried mango
dried plum
dried sun tomato
drifter
drink
drink electrolyte
drink energy
drink fizzy
drink fruit
drink isotonic
drink juice
drink malt
drink malted milk
drink oat
drink probiotic
drink protein
drink soft
drink soya
drink sport
drink yoghurt
drinking yoghurt
drip
dripping
drizzle lemon
drop
drumstick
dry green lentil
dry lentil
dry lentil red
dry oat
dry pasta
dry peanut roast
dry rice
dry toast
dry white wine
dublin
duck
duck hoisin wrap
duck pancake
duck peking
duck roast
duck roll spring
duck wrap
dumpling
dumpling pork
dumpling potato
duplo
durum
earl
earl grey
earl grey tea
easter
easter egg
easy
easy egg over
easy peeler
eccle
eclair
edam
edamame
edamer
egg
egg florentine
egg fried
egg fried rice
egg fried sandwich
egg fried toast
egg kinder
egg mayonnaise
egg mayonnaise sandwich
egg mcmuffin
egg mcmuffin sausage
egg mini
egg muffin
egg muffin sausage
egg noodle
egg omelette
egg omelette white
egg poached
egg poached toast
egg raw
egg roll
egg roll sausage
egg royale
egg salad
egg salad sandwich
egg sandwich
egg sandwich sausage
egg scotch
egg scrambled
egg scrambled toast
egg toast
egg white
egg wrap
egg yolk
eggnog
eggy
ei
ei gekochte
eier
eier gekochte
eierkuchen
eiersalat
eintopf
eis
eisbein
eiskaffee
eistee
eiweissriegel
elderflower
electrolyte
emmental
emmentaler
empanada
enchilada
endive
energy
energy lucozade
energy monster
english full
english muffin
ente
entrecote
erbsen
erbseneintopf
erbsensuppe
erdbeeren
erdbeerjoghurt
erdbeerkuchen
erdnusse
escalope
espanola
espanola tortilla
espresso
espresso macchiato
eton
eton mess
evaporated
evaporated milk
everything
evian
evoo
ew
ew pad see
expresso
extra mint strong
extra oil olive virgin
extract
extract toast yeast
extract yeast
eye
eye rib steak
eyed
face
face smiley
fage
faggot
fairy
fajita
fajita steak
falafel
falafel pitta
falafel sandwich
falafel wrap
fancy
fancy french
fanta
fanta lemon
fanta orange
fanta zero
farl
farl potato
farl soda
farro
fashioned
fashioned old
fava
feast
feast meat
feast meat pizza
fennel
ferrero
ferrero rocher
feta
feta pastry spinach
feta salad
fettuccine
fibre
fibre fruit
fig
fig newton
fig roll
filled pasta
filled roll
fillet fish
fillet fish o
fillet pork
fillet quorn
fillet salmon
fillet steak
filling
filous
filous petit
filter
filterkaffee
finger
finger fish
finger fish sandwich
finger iced
finger roll
finger shortbread
fisch
fischbrotchen
fischstabchen
fish
fish fried
fish goujon
fish grilled
fish oil
fish pie
fish potato
fish raw
fish sandwich
fish soup
fish stick
fish supper
fish taco
fish tuna
fish white
fishcake
fishcake salmon
fisherman
fisherman friend
fizzy lemonade
fizzy orange
fizzy water
fladenbrot
flake
flake frosted
flake rice wheat
flake yeast
flaked
flambee
flambee tarte
flammkuchen
flan
flapjack
flat
flat milk oat white
flat oat white
flat skinny white
flat white
flatbread
flavoured milk
flavoured water
flax
flax seed
flaxseed
flaxseed ground
fleischkase
fleischkasebrotchen
fleischpflanzerl
fleischsalat
fleischwurst
flip
flora
florentine
flounder
flour
flour tortilla
flour wheat
focaccia
fondant
fondue
footlong
footlong subway
for pasta sauce tomato
forelle
forest
forest fruit
formaggi
formaggi quattro
foster
frai
frai fromage
fraiche
frangipane
frankfurter
franzbrotchen
frappe
frappuccino
frazzle
freddo
french fry
french onion soup
french stick
french toast
fresh fruit
fresh herb
fricassee
fried mushroom
fried noodle stir
fried noodle vegetable
fried onion
fried pepper
fried plantain
fried pork rice
fried potato
fried prawn
fried prawn rice
fried rice
fried rice singapore
fried rice special
fried rice vegetable
fried slice
fried stir vegetable
fried tofu
fried tomato
friend
frijj
frikadelle
frikadellen
frischkase
frite
frite pomme
frite steak
frittata
fritter
fritter potato
fritter vegetable
frog
fromage
froot
froot loop
frosted
frosting
frosty
froyo
frozen pizza
frozen vegetable
frozen yoghurt
frube
fruchtetee
fruchtjoghurt
fruhlingsrolle
fruit
fruit greek yoghurt
fruit gum
fruit juice
fruit juice mixed
fruit kiwi
fruit leather
fruit mix nut
fruit mixed
fruit nut
fruit passion
fruit pastille
fruit pie
fruit porridge
fruit pot
fruit punch
fruit quark
fruit roll
fruit salad
fruit scone
fruit sharon
fruit shoot
fruit smoothy
fruit snack
fruit summer
fruit tart
fruit tea
fruit yoghurt
fry
fry halloumi
fry home
fry loaded
fry mcdonald
fry oven
fry pork stir
fry potato sweet
fry prawn stir
fry prawn stir vegetable
fry scampi
fry skinny
fry stir
fry stir tofu
fry stir tofu vegetable
fry stir vegetable
fry taco
fry ulster
fry up
fry up vegetarian
fryer
fudge
fulfil
full irish
full scottish
funghi
funghi pizza
fusilli
g t
gala
galaxy
galaxy ripple
galia
galia melon
gallo
gallo pico
game
gammon
gammon steak
gan
ganoush
garbanzo
garden
garden pea
garden salad
garibaldi
garlic
garlic kiev
garlic knot
garlic mayonnaise
garlic mushroom
garlic naan
garlic prawn
garlic sauce
garnelen
gateau
gatorade
gazpacho
gebratene
gebratene nudeln
gefullte
gefullte paprika
gekochte
gelatin
gelato
gem
gem midget
gem small
gemischter
gemischter salat
gemuse
gemusesuppe
general
germ
germ wheat
german sausage
geschnetzelte
gewurzgurke
ghee
gherkin
gin
gin lemonade
gin slimline
gin slimline tonic
gin tonic
ginger
ginger lemon tea
ginger nut
ginger shot
ginger tea
ginger whisky
gingerbread
gingerbread man
gingersnap
ginster
glass noodle
glass red
glass white
gloucester
gluhwein
gnocchi
goat
goat milk
gobi
goji
golabki
gold
golden
golden porridge syrup
golden syrup
goldfish
goose
goose roast
gooseberry
goreng
goreng nasi
gorgonzola
gouda
goujon
goulash
goulash soup
graham
grain
grain long rice
grain nutri
grana
grana padano
granary toast
granny
granny smith
granola
granola pot
granola yoghurt
grape
grape green
grape juice
grape red
grapefruit
grapefruit juice
grappa
gratin
gratin potato
gratin vegetable
graubrot
gravlax
gravy
gravy onion
greek honey yoghurt
greek salad
greek style yoghurt
greek yoghurt
green
green juice
green lentil
green mixed
green olive
green onion
green pea
green pepper
green salad
green smoothy
green spring
green tea
green vegetable
gregg roll sausage
grenade
grey
griessbrei
grigio
grigio pinot
grill
grill mixed
grilled salmon
grilled tomato
grilled vegetable
grilling
grissini
grit
ground lamb
ground pork
ground turkey
grunkohl
gruyere
guac
guacamole
guava
guinness
guinness pie steak
gulasch
gulaschsuppe
gum
gum wine
gumbo
gummibarchen
gummy
gummy sweet
gurke
gurkensalat
gyoza
gyro
haagen
hackbraten
hackfleisch
haddock
haddock smoked
haferbrei
haferflocken
haferflocken milk
hafermilch
haggi
hahnchenbrust
hahnchenschnitzel
hake
halibut
halloumi
halloumi salad
halloumi wrap
halva
ham
ham hock
ham honey roast
ham lean
ham mushroom pizza
ham mustard sandwich
ham omelette
ham panini
ham parma
ham pea soup
ham pineapple pizza
ham pizza
ham roast
ham roll
ham salad
ham salad sandwich
ham sandwich
ham serrano
ham sliced
ham thin wafer
ham toasty
ham wrap
hanuta
happy
happy meal
hard lemonade
hard pretzel
hard seltzer
haribo
haricot
harp
hash
haslet
hawaii
hawaii pizza
hawaii toast
hawaiian
hawaiian pizza
haxe
hazelnut
hazelnut latte
hazelnut spread
heart
heart hemp
heavy
hefeweizen
hefezopf
heidelbeeren
heineken
heisse
heisse schokolade
helle
hemp
hemp seed
hendl
herb
herb quark
herb tea
herbal
herbal tea
hero
herring
herring pickled
herring roll
herring smoked
hershey
himbeeren
hoagy
hobnob
hock
hog
hog roast roll
hoisin
hoisin sauce
hole
hole toad
hollandaise
hollandaise sauce
honey
honey parsnip roast
honey peanut roast
honey porridge
honey sandwich
honey yoghurt
honeycomb
honeydew
honeydew melon
honig
hoop
hoop hula
hoop spaghetti
horlick
hornchen
horseradish
horseradish sauce
hot lemon water
hot sauce
hot soup sour
hot water
hot wing
hotcake
hotpot
hotpot lamb
hotpot lancashire
house
house salad
hp
hp sauce
huel
huevo
huevo ranchero
hugo
huhnerfrikassee
huhnersuppe
hula
humbug
hummus
hummus pepper red
hummus sandwich
hummus wrap
hunky
hunter
hunter stew
huttenkase
ice
ice lolly
ice pop
ice smirnoff
ice tea
ice water
iceberg
iced latte
iced tea
iced water
icelandic
icelandic yoghurt
icing
idli
imperial
imperial mint
impossible
innocent
innocent smoothy
instant noodle
instant oatmeal
instant porridge pot
instant ramen
instant soup
ipa
irish stew
irn
island
isotonic
italian sausage
italian sub
j
j pb
jack
jack monterey
jacket
jacket mayonnaise potato tuna
jacket potato
jacket potato tuna
jackfruit
jaffa
jagermeister
jagerschnitzel
jalapeno
jalfrezi
jalfrezi lamb
jalfrezi vegetable
jam
jam poly roly
jam raspberry
jam sandwich
jam sponge
jam strawberry
jam tart
jam toast
jamaican
jamaican patty
jambalaya
jambon
jameson
jammy
jarlsberg
jasmine
jasmine rice
jasmine tea
jd
jell
jell o
jelly
jelly tot
jerk
jerky
jerry
jicama
jim
jim slim
joe
joe sloppy
john
john smith
joint
jollof
jollof rice
josh
josh lamb rogan
josh rogan
juice
juice lemon
juice lime
juice mango
juice multivitamin
juice orange
juice pineapple
juice pomegranate
juice tomato
juice tropical
juice vegetable
k
k special
kabano
kabeljau
kaiser
kaiser roll
kaiserschmarrn
kakao
kaki
kalamata
kalamata olive
kale
kale salad
kale smoothy
karotte
karotten
kartoffel
kartoffelbrei
kartoffeln
kartoffelpuffer
kartoffelpuree
kartoffelsalat
kartoffelsuppe
kasebrot
kasebrotchen
kasebrote
kasekuchen
kasespatzle
kasestange
kasha
kassler
kat
kat kit
katsu
kaugummi
kebab
kebab lamb
kebab mixed
kebab seekh
kebab shish
kebab wrap
kedgeree
keema
keema naan
keema rice
kefir
kek
kekse
kerrygold
ketchup
ketchup tomato
kettle
key
key lime pie
kfc
kidney
kidney pie steak
kidney pudding steak
kielbasa
kiev
kimberley
kimchi
kind
kinder
king
king prawn
kipper
kirschtorte
kirschtorte schwarzwalder
kit
kitkat
kiwi
klopse
klopse konigsberger
klosse
knackebrot
knackwurst
knodel
knopper
knot
knuckle
knuckle pork
kofta
kofte
kohl
kohlrabi
kohlroulade
koka
koka noodle
kolsch
kombucha
kondensmilch
konfiture
konigsberger
kopparberg
korma
korma lamb
korma prawn
korma vegetable
korn
kornerbrot
kornerbrotchen
kotelett
kottbullar
kp
kp nut
krakauer
krapfen
krauterquark
krautertee
krautsalat
krave
kreme
kreme krispy
krispy
krispy rice
krispy rice square
kroketten
kronenbourg
kuchen
kung
kurbi
kurbissuppe
kyiv
lach
lady
lady pink
lager
lager lime
lager shandy
lahmacun
lait
lakritz
laksa
lamb
lamb leg
lamb madra
lamb mince
lamb roast
lamb samosa
lamb shank
lamb skewer
lamb stew
lamb tagine
lamb vindaloo
lancashire
larabar
lard
lardon
large macaroni
large macaroni meal
lasagne
lasagne spinach
lasagne vegetable
lasagne vegetarian
lassi
lassi mango
lassi salted
latke
latte
latte macchiato
latte matcha
latte milk oat
latte milk plant
latte milk skimmed
latte milk soya
latte oat
latte pumpkin spice
latte skinny
latte soya
latte syrup
latte turmeric
latte vanilla
laugenbrezel
laugenbrotchen
laugenstange
laughing
lay
leaf
leaf mixed
leaf salad
leaf stuffed vine
lean mince
lean mince raw
leather
leber
leberka
leberkase
leberkase roll
leberkassemmel
leberwurst
leberwurstbrot
lebkuchen
leek
leek potato soup
leerdammer
leg
leicester
leicester red
leitungswasser
lemon
lemon lime soda
lemon meringue pie
lemon sherbet
lemon tart
lemon tea
lemon water
lemonade
lemonade red
lemonade still
lemonade vodka
lentil
lentil red
lentil salad
lentil soup
lentil stew
lentil uncooked
lettuce
lettuce wrap
light margarine
light mayonnaise
light milk
light muller
light philadelphia
light plain yoghurt
light quark
light spread
light yoghurt
lilt
lime
lime pickle
lime soda
lime water
limo
limonade
limoncello
lincolnshire
lincolnshire sausage
linda
linda mccartney sausage
lindor
lindt
linguine
linguine prawn
link
link sausage
linseed
linsen
linseneintopf
linsensuppe
lion
liqueur
liquor
liquorice
liver
liver onion
liver pate
liver sausage
liverwurst
lo
lo mein
loaded
loaded nacho
loaded potato skin
lobster
loin
loin pork
loin pork steak
lollipop
lolly
long
loop
lorne
lorne sausage
lorraine
lorraine quiche
lover
lover meat pizza
lox
lozenge
lucozade
lucozade orange
lucozade sport
lunch ploughman
lunch sunday
luncheon
luncheon meat
lurpak
luxury
lychee
lyoner
m
m ms
m ms peanut
macadamia
macadamia nut
macaron
macaroni
macaroni pie
macaroni salad
macaroon
macchiato
mackerel
mackerel salad
mackerel smoked
madeira
madra
madra prawn
madri
magerquark
magner
magnum
mai
maki
malbec
malibu
malt
malt single
malt vinegar
malted
malted milk
malteser
man
manchego
mandarin
mandarin orange
mandarine
mandarinen
mangetout
mango
mango nectar
mango smoothy
manner
maoam
maple
maple pancake syrup
maple syrup
mar
marble
marg
margarine
margarita
margarita pizza
marge
margherita
margherita pizza
marinara
marinara meatball
marinara meatball sub
marinara meatball subway
marinara pasta
marinara sauce
marmalade
marmalade sandwich
marmalade toast
marmelade
marmeladenbrot
marmite
marmite toast
marmorkuchen
marrow
marrowfat
marrowfat pea
marshmallow
marshmallow teacake
martini
mary
mary rose sauce
marzipan
masala
masala tikka
mascarpone
mashed
mashed pie
mashed potato
mashed potato sweet
mashed sausage
mashed swede
massaman
matcha
mate
mate soda
matje
matzo
maultaschen
max
max pepsi
max strammer
mayonnaise
mayonnaise prawn sandwich
mayonnaise sandwich tuna
mayonnaise tuna
mccartney
mcchicken
mcchicken sandwich
mccoy
mccrispy
mcdonald
mcdonald meal
mcflurry
mcmuffin
mcmuffin sausage
mcnugget
mcplant
mct
mct oil
meal replacement shake
meal whopper
meat
meat pasty
meat pasty potato
meat pie
meat pie potato
meat pizza vegetable
meat samosa
meat sauce
meat sauce spaghetti
meat stick
meatball
meatball pasta
meatball sauce
meatball sauce tomato
meatball spaghetti
meatball sub
meatball swedish
meatball turkey
meatloaf
meatloaf vegetarian
medallion
medallion pork
mediterranean vegetable
medjool
mein
melba
melba toast
melon
melt
melt panini tuna
melt toasty tuna
melt tuna
menemen
mento
merguez
meringue
merlot
mess
mettbrotchen
mettwurst
mexican rice
mezze
mezzo
mezzo mix
mi
microgreen
microwave popcorn
midget
miguel
miguel san
mikado
milchkaffee
milchrei
milk
milk muesli
milk nut
milk oat
milk oat porridge
milk oatmeal
milk porridge
milk porridge semi skimmed
milk porridge skimmed
milk porridge soya
milk porridge whole
milk protein shake
milk rice
milk roll
milk semi
milk semi skimmed
milk skimmed
milk soya
milk strawberry
milk sugar tea
milk sweet tea
milk tea
milk tray
milk weetabix
milk whole
milka
milkshake
milkshake strawberry
milkshake vanilla
milky tea
milky way
milkybar
millet
millionaire
millionaire shortbread
mince
mince onion pie
mince pasta
mince pie
mince pork
mince pork roll
mince potato
mince quorn
mince raw turkey
mince savoury
mince soya
mince turkey
mince vegetarian
mineral
mineral water
mineralwasser
minestrone
minestrone soup
mini roll
mini wheat
minstrel
mint
mint murray
mint polo
mint sauce
mint tea
minute
minute steak
miracle
miracle whip
mischbrot
miso
miso soup
miwadi
mix pick
mix trail
mixed nut
mixed salad
mixed seed
mixed tapa
mixed vegetable
mixer
mixer spirit
mocha
mohre
mohren
mojito
momo
monkey
monkey nut
monsieur
monster
monster munch
monster ultra
monster white
monster zero
monterey
moretti
morgan
morning roll
moro
mortadella
moule
mountain
moussaka
mousse
mozzarella
mozzarella panini tomato
mozzarella salad tomato
mozzarella stick
mr
mr whippy
ms
muesli
muesli yoghurt
muffin
muffin sausage
mulled
mulled wine
muller rice
mullerlight
mullermilch
multigrain
multivitamin
munch
munchy
murphy
murray
mushroom
mushroom omelette
mushroom pasta
mushroom pizza
mushroom rice
mushroom risotto
mushroom sauce
mushroom sauteed
mushroom soup
mushroom stuffed
mushy
mushy pea
musliriegel
mussel
mustard
mustard wholemeal
mutton
mycoprotein
mycoprotein piece
naan
naan peshwari
nacho
nak
nak nik
nakd
nando
napoli
napoli spaghetti
nasi
nata
nata pastel
natural yoghurt
nature
nature valley
naturjoghurt
nectar
nectarine
neep
negroni
nescafe
nespresso
nesquik
new
new potato
newton
nib
nicoise
nicoise salade
nigiri
nik
noir
noir pinot
noodle
noodle pot
noodle ramen
noodle ramen soup
noodle rice
noodle singapore
noodle soba
noodle soup
noodle soup vietnamese
noodle super
noodle thai
nori
nori roll
nori roll sushi
nougat
nudelauflauf
nudeln
nudeln tomatensauce
nudeln tomatensosse
nudelsalat
nudelsuppe
nugget
nugget quorn
nugget vegan
nugget vegetarian
nurnberger
nusse
nussecke
nusshornchen
nussschnecke
nut
nut pecan
nut pine
nut pistachio
nut raisin
nut roast
nut salted
nutella
nutella sandwich
nutella toast
nutri
nutritional
nutritional yeast
o
o saft
oasi
oat
oat overnight
oat porridge
oat rolled
oat simple so
oat slice
oatcake
oatibix
oatly
oatmeal
obst
obstkuchen
obstsalat
octopus
ofenkartoffel
oil
oil olive
oil olive tuna
oil rapeseed
oil sardine
oil sesame
oil sunflower
oil tuna
oil vegetable
oil vinegar
oj
okra
old
olive
olive paste
olive spread
omega
omelette
omelette plain
omelette potato
omelette spanish
omelette spinach
omelette vegetable
onion
onion pickled
onion pie steak
onion raw
onion red
onion ring
onion sage stuffing
onion salad tomato
onion soup
onion spring
oolong
open
orange
orange pellegrino san
orange soda
orange squash
orange tango
orange vodka
orangeade
orangen
orangensaft
orangina
orchard
orchard thieve
oreo
original werther
orzo
out time
ouzo
ovaltine
over
overnight
oxo
oxtail
oxtail soup
oyster
paczek
pad
pad thai
padano
paella
pain
pain raisin
pak
pakora
pakora vegetable
palak
palak paneer
pale
pan sliced
pancake
pancake potato
pancake protein
pancake scotch
pancake syrup
pancake thin
pancetta
paneer
paneer saag
paneer tikka
panettone
pangasius
panini
panini tuna
panko
panna
pao
papaya
paper
paper rice roll
paprika
paratha
parfait
parkin
parma
parmesan
parmigiana
parmo
parsley
parsley sauce
parsnip
parsnip soup
party
party ring
pasanda
passata
passion
pasta
pasta pesto
pasta primavera
pasta ragu
pasta salad
pasta salad tuna
pasta salmon
pasta sauce
pasta sauce tomato
pasta sausage
pasta seafood
pasta tomato
pasta tuna
pasta uncooked
pasta vegetable
pasta wholemeal
paste
paste sesame
paste tomato
pastel
pastille
pastrami
pastrami sandwich
pastry
pastry puff
pastry shortcrust
pastry toaster
pasty
pasty steak
pasty vegetable
patata
pate
pathia
patty
patty sausage
pavlova
pawpaw
pb
pbj
pea
pea snap
pea snap sugar
pea snow
pea soup
pea soup split
pea wasabi
peach
peach yoghurt
peanut
peanut salted
peanut sauce
peanut unsalted
pear
pear prickly
pearl
pease
pease pudding
pecan
pecan pie
pecan plait
pecorino
peeler
peking
pellegrino
pellegrino san
pellkartoffeln
pelmeni
penguin
penne
peperami
pepita
pepper
pepper red
pepper red roast soup
pepper roast
pepper salt
pepper sauce
pepper stuffed
pepper sweet
pepper yellow
peppercorn
peppercorn sauce
peppermint
peppermint tea
pepperoni
pepperoni pizza
pepsi
percy
percy pig
peri
peri peri sauce
peroni
persimmon
peshwari
pesto
petit
petit poi
pfannkuchen
pfefferminztee
pfirsich
pg
pg tip
philadelphia
philly
pho
piccalilli
pick
pickle
pickled vegetable
picnic
pico
pide
pie
pie pork
pie pumpkin
pie rhubarb
pie scotch
pie shepherd
pie steak
piece quorn
pierogi
pig
pikelet
pil
pilaf
pilau
pilau rice
pilchard
pilsner
pilze
pimm
pina
pine
pineapple
pink
pink wafer
pinot
pint
pinto
piri
pistachio
pitaya
pitta
pizza
pizza prosciutto
pizza salami
pizza sausage
pizza spinach
pizza supreme
pizza tonno
pizza tuna
pizza turkish
pizza vegetable
pizza vegetarian
plaice
plain popcorn
plain yoghurt
plait
plait sausage
plant
plantain
platter
platzchen
ploughman
ploughman sandwich
plov
plum
plum tomato
plunder
poached salmon
poi
poke
polenta
polish
polish sausage
pollo
pollock
polo
polony
poly
pom
pomegranate
pomegranate seed
pomme
pomme rot weiss
pomme schnitzel
pomodoro
pomodoro spaghetti
pop
pop tart
popchip
popcorn
popcorn salted
popcorn salty sweet
popcorn sweet
popcorn toffee
popover
poppadom
popped
popsicle
pork
pork pulled
pork pulled sandwich
pork raw
pork rib
pork rind
pork roast
pork roll
pork sandwich
pork sausage
pork schnitzel
pork scratching
pork sour sweet
pork steak
pork tenderloin
porridge
porridge pot
porridge syrup
porridge water
port
porter
portobello
pot roast
potato
potato raw
potato raw sweet
potato ring
potato roast
potato salad
potato saute
potato scallop
potato scalloped
potato scone
potato smile
potato soup
potato soup sweet
potato sweet
potato sweet wedge
potato waffle
potato wedge
potsticker
pound
pounder
pouring
poutine
powder
powder protein
powerade
praline
prawn
prawn raw
prawn salad
prawn sandwich
prawn soup
prawn taco
prawn tempura
prawn toast
preserve
pretzel
pretzel roll
pretzel soft
pretzel stick
prickly
primavera
pringle
prinzenrolle
probiotic
processed
profiterole
prosciutto
prosecco
protein
protein shake
protein shake water
protein shake whey
protein smoothy
protein whey
protein yoghurt
provolone
prune
pud
pud rice
pud yorkshire
pudding
pudding rice
pudding semolina
pudding sponge
pudding steak
pudding steamed
pudding sticky toffee
pudding vanilla
pudding white
pudding yorkshire
puff
puff sugar
puffed
puffed rice
pumpernickel
pumpkin
pumpkin seed
pumpkin soup
punch
pupusa
puree
puree tomato
pute
putenbrust
putenschnitzel
quality
quality street
quark
quarterpounder
quattro
quaver
quesadilla
queso
quest
quiche
quiche spinach
quiche vegetable
quinoa
quinoa salad
quorn
quorn sausage
rabbit
rack
rack rib
raclette
radicchio
radish
radler
ragu
rahmsosse
rahmspinat
raider
raider space
raisin
raisin yoghurt
raita
raki
ramen
ranch
ranchero
rapeseed
rarebit
rarebit welsh
rasher
rasher streaky
raspberry
raspberry yoghurt
ratatouille
raucherlach
ravioli
raw salmon
raw spinach
raw steak
raw turkey
raw vegetable
ready salted
readymeal
real
red sauce
red wine
redbush
redbush tea
redcurrant
reese
refried
reibekuchen
reiswaffel
relentless
relish
relish tomato
remoulade
rendang
replacement
reuben
revel
rhubarb
rhubarb stewed
rhubarb tart
rib
rib short
rib spare
riband
ribena
ribeye
ribeye steak
rice
rice salad
rice salmon
rice salmon vegetable
rice savoury
rice seafood
rice spanish
rice steamed
rice sticky
rice uncooked
rice white
rice wholemeal
rice wild
rice wine
rice yellow
rich
rich tea
richmond
richmond sausage
ricotta
riesling
rigatoni
rind
rinderbraten
rinderroulade
ring
rioja
ripple
risotto
risotto vegetable
rissole
ristretto
ritter
ritter sport
ritz
road rocky
roast root vegetable
roast sunday
roast tomato
roast turkey
roast vegetable
roasty
robinson
rocher
rock
rocket
rocket salad
rockshore
rockstar
rocky
rogan
roggenbrot
roll
roll salami
roll sausage
roll sausage square
roll sausage vegan
roll schnitzel
roll seeded
roll soft
roll spring
roll spring vegetable
roll summer
roll sushi
roll swiss
roll tuna
roll wholemeal
rolled
rollmop
rolo
roly
romaine
rooibo
roquefort
rose
rose wine
rosinenbrot
rosinenbrotchen
rostbratwurst
rosti
rot
rote
roti
rotissery
rotkohl
rotwein
roulade
royale
rubicon
rucola
ruhrei
ruhreier
rum
rump
rump steak
runner
rusk
rutabaga
rxbar
rye
ryvita
saag
sachertorte
saft
sage
sahne
saithe
sake
salad
salad salmon
salad sandwich
salad sausage
salad seafood
salad side
salad spinach
salad steak
salad taco
salad tomato
salad tuna
salad turkey
salad waldorf
salade
salami
salami sandwich
salami stick
salamibrot
salamibrotchen
salat
salmon
salmon sandwich
salmon sandwich smoked
salmon smoked
salmon sushi
salsa
salsiccia
salt
salt sea
salt tayto vinegar
salt vinegar
salt vinegar walker
saltine
salzkartoffeln
salzstangen
sambuca
samosa
samosa vegetable
san
sandwich
sandwich sausage
sandwich steak
sandwich submarine
sandwich sweetcorn tuna
sandwich tayto
sandwich toasted
sandwich tuna
sandwich turkey
sandwich vegan
sandwich vegetable
sandwich vietnamese
sangria
sardine
sardine sauce tomato
sarma
sashimi
satay
satay sauce
satsuma
sauce
sauce sour sweet
sauce soya
sauce steak
sauce tartar
sauce tartare
sauce teriyaki
sauce toffee
sauce tomato
sauce white
sauce worcestershire
sauerbraten
sauerkraut
sausage
sausage smoked
sausage square
sausage stew
sausage supper
sausage turkey
sausage vegan
sausage vegetable
sausage vegetarian
sausage white
sauteed vegetable
sauvignon
saveloy
savoy
scallion
scallop
scalloped
scampi
schinkenbrot
schinkenbrotchen
schmalz
schmand
schnapp
schnitzel
schnitzel vegetarian
schnitzel wiener
schnitzelbrotchen
schokocroissant
schokokuchen
schokokuss
schokolade
schokopudding
schokoriegel
schorle
schrippe
schupfnudeln
schwarzbrot
schwarzer
schwarzer tea
schwarzwalder
schweinebraten
schweineschnitzel
schweinshaxe
scone
scotch
scouse
scramble
scramble tofu
scrambled
scratching
sea
seafood
seafood stick
seaweed
see
seed
seed sesame
seed sunflower
seeded toast
seekh
seelach
seitan
sekt
select
seltzer
semi
semi skimmed
semmelknodel
semmeln
semolina
sencha
senf
senf sussem
sensation
serrano
serve
serve soft
sesame snap
sesame toast
shake
shake whey
shakshuka
shallot
shandy
shank
sharon
shashlik
shawarma
sheep
shell
shell taco
shepherd
sherbet
sherry
shiraz
shish
shoot
short
shortbread
shortcrust
shredded wheat
shreddy
side sunny up
simit
simple
sin
singapore
single
sirloin
sirloin steak
siu
skewer
skimmed
skin
skink
skip
skittle
skyr
slaw
slice steak
slice vanilla
sliced turkey
slim
slimfast
slimline tonic
sloppy
slushy
smarty
smashed
smile
smiley
smirnoff
smith
smithwick
smoky
smoothy
smoothy spinach
smoothy strawberry
smoothy vegetable
smoothy yoghurt
snakebite
snap
snicker
snow
soba
soda
soda vodka
soda water
soft taco
softmint
soldier
sole
solero
solyanka
sorbet
soreen
sosse
soup
soup tomato
soup tomato yum
soup vegetable
soup wonton
sour
sourdough
sourdough toast
soured
southern
souvlaki
soya
soya yoghurt
space
spaghetti
spaghetti wholemeal
spam
spanakopita
spanish
spanish tortilla
spare
spargel
sparkling water
sparkling wine
spatzle
special
special toasted
speck
spekulatius
spelt
spezi
spice
spiegelei
spiegeleier
spinach
spinach wilted
spinat
spirit
splenda
split
sponge
sponge syrup
sponge treacle
sponge victoria
sport
spotted
spray
spread
spring
spring tuna water
spring water
sprite
sprite zero
spritz
spritzer
spritzer wine
sprout
sprudel
squash
squeak
squid
squirty
sriracha
stacked
starbar
starburst
starmix
steak
steak striploin
steak tuna
steak turkey
steamed vegetable
steel
stella
stevia
stew
stew vegetable
stick vegetable
sticky
still water
stille
stille wasser
stilton
stir
stock
stollen
stotty
stout
stovy
strammer
straw
straw vegetable
strawberry
strawberry tart
strawberry yoghurt
streaky
street
streuselkuchen
string
striploin
stroganoff
strongbow
stroopwafel
strudel
studentenfutter
stuffed
stuffing
stulle
sub
sub tuna
sub turkey
submarine
subway
sucuk
suet
suey
sugar
sugar tea
sugar white
sugary
sultana
sum
sun
sundae
sunflower
sunny
super
suppe
supreme
surimi
sushi
sushi tuna
sussem
sussstoff
swede
swedish
sweet
sweet tea
sweetcorn
sweetcorn tuna
sweetener
swirl
swiss
swordfish
syrup
szechuan
t
tabasco
tabbouleh
tabouli
tac
tac tic
taco
tagine
tagine vegetable
tagliatelle
tahini
tamale
tamari
tandoori
tangerine
tangfastic
tango
tap
tap water
tapa
tapenade
tapioca
tarka
tart
tart treacle
tart vegetable
tartar
tartare
tarte
tater
tater tot
tayto
tea
tea turkish
tea white
tea yorkshire
teacake
teacake toasted
teacake tunnock
teewurst
teilchen
tempeh
tempura
tempura vegetable
tender
tenderloin
tenderstem
tennent
tequila
teriyaki
thatcher
thieve
thigh
thin wheat
thousand
thunfisch
tic
tiffin
tikka
tilapia
time
tip
tiramisu
toad
toast
toast white
toast wholemeal
toastbrot
toaster
toasty
toasty tuna
toblerone
toffee
tofu
tomate
tomaten
tomatensalat
tomatensauce
tomatensosse
tomatensuppe
tomato
tonic
tonic vodka
tonic water
tonno
topic
torte
tortellini
tortilla
tortilla wrap
tostada
tot
tracker
trail
trauben
tray
traybake
treacle
trek
triangle
trifle
triscuit
tropical
tropicana
trout
truffle
tso
tuc
tuna
tuna wrap
turkey
turkey wrap
turkish
turmeric
turnip
turnover
tv
twarog
twiglet
twinky
twirl
twist
twister
twix
tzatziki
udon
ulster
ultra
uncooked
up
v
valley
vanilla
vanilla yoghurt
vanillesosse
vareniki
veal
vegan wrap
vegan yoghurt
vegemite
vegetable
vegetable wrap
velvet
venison
vermicelli
vermouth
victoria
viennese
viennese whirl
viennetta
vietnamese
vimto
vin
vinaigrette
vindaloo
vine
vinegar
virgin
vitamin
vitamin water
vodka
vollkornbrot
vollkornbrotchen
vollmilch
volvic
wackelpudding
wafer
waffel
waffle
wagon
wagon wheel
wakame
waldorf
walker
walnut
wasabi
wasser
water
watercress
watermelon
weckle
wedge
weetabix
weeto
wein
weinschorle
weintrauben
weiss
weissbier
weissbrot
weisswein
weisswurst
weisswurste
weizen
weizenbier
wellington
welsh
wensleydale
werther
wheat
wheaten
wheel
whey
whip
whipped
whipping
whippy
whirl
whisky
white wine
whitener
whiting
wholemeal wrap
whopper
wiener
wiener wurstchen
windbeutel
wine
wing
wispa
wkd
wonton
worcestershire
wotsit
wrap
wrapped
wurly
wurst
wurstbrot
wurstbrote
wurstchen
wurstsalat
wurstsemmel
yakisoba
yakitori
yakult
yam
yazoo
yeast
yfood
yoghurt
yolk
yop
yorkshire
yorky
yuca
yufka
yum
yum yum
zimtschnecke
zinger
ziti
zoodle
zwieback
zwiebel
zwiebelkuchen
zwiebeln

2m:10
ar:012 ar:120
lx:021
m2:02+1
ca:01
m9:021
m2:01
a6:0+0
a:2+0+0
ca:012
ca:01 ca:*01
ci:201
8:1+02
g0:01
9s:2,01 9s:012
1f:102
9p:01
9l:012
ak:10
mq:2,01 mq:012
d4:012
d4:01
1o:01
ul:021
v4:10
1e:10
ul:021
ts:0
ts:01
ts:021
ts:01
2m:1,0 2m:01
2m:01
2m:01
d7:12,0 d7:012
aw:01
8z:2,1,0
8z:01
ar:12,0 ar:012
9r:01
ap:01
g7:1,0 g7:01
g7:01
9p:01
8u:01
6:10
o:10
21:021
22:32,0,41,
vk:12,0 vk:012
1n:01 1n:10
1h:01
21:21,0 21:021 22:021
1q:021
3:12,0 3:012
1h:1,0 1h:01
kx:1+02
o3:102
w2:201
i1:0
i1:01
2b:0
am:0
y0:0
n9
n9:01
up:0
up:01
wl
wl:01
w3
w3:201
ez
ez:01
wv:0
84:021
vz:1,02 vz:021
3a:0
2h:0
1q:120
1v:10
2h:10
lm:2+01
2h:10
6r:0
oa
ob:10
oa:10
xg:01
2m
2m:*01
i9:01
ip:021
ka:0213
vc
vc:10
51:0
5n:01
gi:012
v1:120
b:1+02
s0:01
9u:01
51:10
51:01
51:10
k:01
k:1+02
9u:01
hu:2+01
9u:01,2 9u:201
qj
qj:10
qf:01
qj:10
i3:0
w3:01
aw:0
2h:0
32:0
hg
hg:1,0 hg:01
bn:01
ij:01
6:0
7:0+1
7:10
2g:0
fl:0
su
si:01
th:01
su:01
p6:0
38
38:01
3b:0
sr:0
4l:0
13:0
14:0
3d:0
s7:0
s6:0
2o:0
3b:0
sr:01
2o:01
y0:012
4w:01 tb:01
tb:01
4w:02,1 4w:102
3b:10
13:01
t5:01
4l:01
3b:0,1 3b:10
3b:10
4w:01
4l:01
14:01
4l:10
s7:01
1r:01
t5:01
s6:01
14:0
3x:0 4r:0
s1:01
4r:0,1 4r:10
q0:0
tr
tr:01
rv:0
gs
gs:01
o7
o7:10
ph
ph:012
7k:0
7k:01
2g
2g:10
6q:0
ra
ra:1,0 ra:01
77:0
nr:01
o:0
76:0
xr:01
pu:01
ej:0
js
js:2,01 js:012
4h:0
9e:01
4h:10
gl:10+2
gl:01 gl:0+1
2c:0
xr
xr:01
60:01
6a:01
v6:10
7x:01
6c:01
5v:01
bq:0
2z:0
35:0+1
e3
e3:1,0 e3:01
e3:201
f1:0
e2:0 e3:0
kz:01
k6:01
k9:0+21
kb:2+01
k6:01
k9:0+21
dy:10
m0:01
p4:0+1
p4:01+2
e3:10
ll:0+12
m0:01
m0:021
jt:1+02
k6:01
k9:0+21
vm:201
e2:10
ir:0+1
is:0+12
is:0+12
k9:0+12
ka:30+12
k9:0+12
ka:30+12
vt:01
dy:01
nj:1+02
jx:01+32
e3:01
is:01
c1:01
e3:10 e3:01
e2:120
k6:01
kb:2+01
k6:01
kb:2+01
e2:0,1 e2:10
cv:10
83:01
o3:01
mb:10
gz:0 h0:0
h1:0+21
l7:3+210
vw:01
h0:0,1+2 h0:1+20
gz:10
l7:10
l7:210
gz:10
gw:0
l2:120
kz:10
ka:10
ky:10
ky:10
ky:2+10
l1:10
l0:10
ky:10
h9:10
ky:10
ms:10
kz:10
l3:10
33:0
li
lk:2+10
pt:10
lh:1+20
89:1+20
lj:10
ob:120
of:10
oc:210
89:10
li:10
oc:10
pt:10
8f:01
px:03+2+1
pw:02+1
gm:01+2
pv:02+1
c8:01
84:201
vn:1,0 vn:01
c6:01
er:01
py:02+31
hz:01
7z:01
py:01+2
et:01
of:01
t2:0
t2:10
t2:01
t2:01
sh:0
h9
qx:10
uz:120
h9:10
w7:10
uy:10
w7:10
q0:10
jl:10
0:0
y1:0
xs:01
y1:1,0 y1:01
q7:0
q7:10
qc:10
qe:10
qf:10
7n
7n:01
3c:0
so:01
so:01
4z:01
ta:012
26:01
sw:01
il:01
ke:01
1k:01
3c:0
3c:0
e4:0
ou:0+1
l2
k8
k8:10
ta
ta:01
rb
rb:01
gu:0
k9:10
kq:10
k8:10
k9:2+10
kr:10
k7:10
w5:10
w4:10
up:20,341 up:34120
su:10
uq:10
uq:210
w3:10 w4:10 w5:10
w4:10,2 w4:210
w5:10,32 w5:3210
w4:10
uj:10 up:10 uw:10
uu:120
uw:10,23 uw:2310
uv:120
ur:120
ue:120
w9:10
ue:10
tu:210
w7:10
2h:10
w6:120
w9:10
w7:1+20
w8:10
ue:10
w3:10
w8:10
w3:210
w6:10
uq:10
uq:*10
w3:10
w7:10
w6:10
w3:10
w6:10
w8:10
w8:10
ue:10
w3:10
w6:10
hh
hh:01
cf:01
mo:012
vm:01
dt:01
wy:01
jf
jf:10
gu:0
gu:01
ki:10
k9:2+10
hh:0
o:0
o:*01
fb:0
7r:0
o7:2+01
ne:2+01
ix:0
ix:01
f9
f9:10
g0
g0:01
si:0
e6
f1:1+0
f1:1+0
e6:1+0
f1:2,031 f1:0312
cm:01
mv:02+1
mv:02+1
f1:01
f1:01
e6:1,0 e6:01
c3:0
2i:0
8f:0 8g:0
qu:1+203
8h:10
qt:2+103
8k:120
nl:102
8j:10
68:10
m7:01
rk:1,0 rk:01
rk:0+21
8i:10
8i:10
px:23+1+0
lk:3,0+12 lk:0+123
pg:01
v0:10
8r:01
69:10
68:10
67:10
8m:10
67:10
8i:10
8f:10
pw:12+0
vb:10
8g:10
lk:2+01
8i:10
8j:10
8g:10
8l:10
q4:1+0
67:10
9l:01
nl:01
69:10
7l:01
nl:01
67:10
gm:0+1
8i:10
v6
v6:10
vt:10
xh:0
xe:0
2g:0
d1:0
p7:01
d1:10
o4:01
lx:01
ri:1,0 ri:01
p7:01
pe:01
r1:210
qr:012
d4:03,2,1
d3:02,1 d3:102 d4:102
dc:10
dc:10
p2:102
lg:102
k1:102
vm:0+21
qd:01
db:10
oq:21,0 oq:021 oq:201
qq:012
qu:021
qu:210+3
xd:01
d3:10
d4:210
p7:0+12
de:01
oh:01
d4:102 d6:102
d6:02,1,3 d6:3102
qd:01
d3:01 d3:10 d4:01 d5:01 d6:01
d5:01,2 d5:201 d6:201
qr:01
pn:01
d7:01
lm:01
cz:10
d1:0,1 d1:10 db:10
k0:102
db:10,2 db:210
pn:01
99:01
dc:10
k0:01
e7:1,0 e7:01
nt:0+21
cy:01
p7:01
pc:01
rm:1,0 rm:01
ln:01
2g:0 2h:0 2k:0 2l:0 2m:0
2k:10
2i:10
1v:10
2l:0,1 2l:10
1w:10
2k:0,1 2k:10
2j:10
2m:10
3m:0
7b:0
7b:0
1e:01
nv:01
8z:0
gb
gb:*01
kq:*01
in
s4:01
in:01
dr
6z:01
dr
dr:10
ui:0
ui:021
c5
tr:0+1
c5
c5:*10
c5
c5:*10
b5:0
s9:0
3m:0 3j:0 3k:0 3l:0
3o:0+1
3m:10
4x:10
3m:0,1 3m:10
1j:01
as:1+0
7b
7b:10
m7
m7:01
qm:0
qm:10
q7:0
q7:10
qc:10
qe:10
r2:0
sq:0
2g:0
ei:0
pr:0
de:0
hz:0
hz:01
3g:0
3g:0
2g
2g:01
si
si:01
qk:0
qk:10
qk:10
qk:10
u9:0
u6:0
u0:0 hg:0
u8:10
ui:10
iv:102
u6:10
hg:10
hr:1+0
u2:10
u8:120
ue:10
u7:10
u1:10
u9:10
iw:0+1
u0:120
u0:10
ib:20+1
u4:10
ue:10
u0:0,1 u0:10
u0:120
iv:10
u5:10
ud:10
hm:10
ia:10
fh
fh:01
nx:0
nx:10
xd:0
mh:10
ck:10
c2:10
2h:0
1x:01
2n:01
gu:0
g5:01
2o:1+0
6:1,0 6:01
9:01+2
8k:012
ss:012
e1:012
6:10
7t:1,0 7t:01
y6:01
ep:01
ep:0+21
o:1,0 o:01
3l:0
3q:0
18:01
1g:01
2q
2q:10
e5
e5:1+0
3j:0
dx
dx:10
ij:0
sz:0
3d
3d:01
ep:01
37
37:01
g3:0
jx:0
jx:01
be
be:01
xw:012
xw:012
ue:01
3j:0
sw:1,0 sw:01
il:1,0 il:01
t6:01
am:01
63:0
ep:0
l4:0
l4:10
hr
hr:10
x:0
2k:0
eb:0
67:0
61:01
br:1,0 br:01
br:201
98:012
br:201
gp:01+2
7v:1,0 7v:01
ix:01
v7:1,0 v7:01
5p:01
6l
6l:01
ej:0
ks:01
o5:0
o5:10 o5:0+1
o6:01
o5:10 o5:0+1
qj
w1:01
qj:01
v7:0
o4
o4:01
d0:201
uq:0
ls:0
8j
nv:0
v6:10
0
0:01
o4:0
uu:0
u8:0
u8:10
u8:01
2x:01
p7
ul:0
bi:0
o4:0
9k:10
rl:10
rl:210
i2:01
ph:120
rl:10
3n:10 3n:01
9k:10
rh:10
i1:10
r2:10
mb:2+10
n7:10
mb:10
mx:10
mb:10
88:0
hh:0
hh:10
3b:0
6k:21,0 6k:021
ji
i9:01
i8:01
sy:1,0 sy:01
ji:10
i8:10
i8:10
31:0
35:0+1
xc:0
xc:01
e9:0
xd:0
ca:0
81:0
e9:0
kx:0+1
e9:0
81
81:*10
59:0
59:01
g0:0 g1:0 g2:0 g7:0
g1:10
g6:210
g6:120
gu:01
g8:0+1
td:0+12
g8:10
sm:01
ga:0+1
gb:0+12
so:10
g3:10
jn:1,023 jn:0231
gs:10
gw:10
ms:102
gr:10
hh:10
h9:10
h6:120
h9:120
g2:10
gx:10
g9:0+1
8y:10
hh:10
g9:0+1
g2:10
h6:10
8y:10
h2:10
88:10
td:01
so:10
hh:10
gt:01
g4:10
xe:01
g2:0,1 g2:10
g0:10
g6:10
g3:10
g2:10
g3:10
h2:10
g6:10
g0:0,1 g0:10
g1:0,1 g1:10
gb:0+1
ht:0
cm:1,0 cm:01
cm:012
f1:01
dw:01
f1:01
f1:01
fo:01
hp:0
ue:0
iu:01
i2:01
ip:10
is:02+1
ip:10
ip:210
o:102
ip:10
ip:10
ip:120
ip:120
ip:10
ip:10
ha:01
it:01+2
ka:01
k9:01
e4:01
1k:01
iu:01
iq:10
iu:01
f9
f9:10
c8
c8:10 c9:10
c8:10,2 c8:210
c8:102
c9:10,2 c9:210
cw:10
cq:10
hu
hu:10
p:0
6:10
hd:0
hd:0
hd:0
hd:0
lg:0
bc:0
bc:01
jo:01
ex
ex:1+0
hc:0
hc:01
hc:01
d2:0
hh
68
62:0
nq:012
lr:01
nq:01
nq:0+21
62:0
62:0
o4:0
o4:10
nf:102
nt:10
o4:10
p6:0
gf:02+1
gf:102
iy:2,0,1
86:10
j4:01
iy:01
gv:01
wx:01
wc:1,0 wc:01
gd:01
sz:0
sz:10
1u
1q:120
1u:10
o4:0
tj
tj:10
q6:0
6m
6m:*01
p3
p3:0+1
x:01
up
jg:0
j8:01
2g:0
2l:01
9k:0
2g:0
uw:0
uw:10
ce
ce:01
mc:0
p:0
p:*01
d9:0
d9:0
qu:0
je
9j:01
je:01
1z
1z:10
35:2+10
a
a:01
2o:0
gu:0
gu:10
s4:10
s3:10
sd:10
s5:210
s5:10
gu:210
s4:10
w4:210
rb:10
sf:10
rb:10
s4:10
d7
d7:01
1r
1r:1+0
ls:0
lx:0 ly:0
ly:10 ly:0+1 bn:01
m4:10 m5:10
m4:120
m5:10,2 m5:210
ma:102
m8:0+1
lz:10
m6:10
m8:0+1
m7:10
m7:10
m3:012
m1:120
m8:01
m7:10
d7:01
m7:10
m6:10
xy:01
m5:10
m7:10
m7:10
m7:10
m4:10
b9:0
ri:0 rj:0 rk:0
rj:0,1 rj:10
rk:10
aa:0
5n:10
q9:01
ad:10
a:1+0
ua:201
ry:01
5m:120
v3:201
gf:12+0
gg:2+0+1
k5:20+13
ac:10
gh:2+0+1
5n:10
5m:10
k5:102
5m:210
gi:2+10 gi:102
lh:01
he:1+0
5n:10
5n:210
ge:1+0
gf:21+0
he:0
g8:0
wo:0
vx:01
ge:01
gf:021
b2:0
u0:0
2f:0
7h
no:021
7h:01
hk:0
hk:1,0 hk:01
uj
uj:10
72:01
6i:0 6j:0
6l:10
6i:0,1 6i:10
6j:0,1 6j:10
6k:10
pq:01
6i:10
nv:01
pq:10
6j:10
2p
2p:01
wp:0
un:01
p9
p9:10
xp:0
uj:0
91
92:102
l9:102
xv:01
91:01
f:01
f
f:01
m:01
37:0
ci:01
si:0
sk:10
sj:10
sj:120
sn:*10
sq:10
sk:1+20
ho:10
w4:10
fs:10
sd:10
sq:10
sl:210
s6:*10
sv:10
f3:10
sn:10
sp:10
si:10
ub:10
w4:210
sl:10
sm:10
sm:10
sr:10
88:10
sm:10
sj:120
ho:10
sf:10
si:0,1 si:10
si:210
si:10
sf:10
fy:0
fy:01
rf
rf:01
tx:0
mt:0
bd:0
bd:01
u:0
u:01
20:21,30, 20:3021 22:3021
e3
wd:0
v6:0
v7:10
4n:21,0 4n:021
9y:12,0 9y:012
4n:01
ey:2,0+1 ey:0+12
4m:1,0 4m:01
ew:1,0 ew:01
ol:1,0 ol:01
5x:1,0 5x:01
ex:1,0+2 ex:0+21
8i
oh:0
ag
ag:01
41:0
y4:0
g:0
g:10
k:210
k:10
j:10
9d:0
kn:01
1f
1f:01
6z:0
2z
2z:01
vd:0
ti:10
uq:120
u2:01
uq:10
l:01
l:01
vy:01
wn:01
t1:01
t1:01
t1:01
ue:01
6u
6u:01
o8:0
o8:10
o8:10
o8:10
1
1:01
2g:0
2g:0
pe
pe:120
pf:120+3
pg:120
du:0
ff:0
60:0 61:0
61:0,1 61:10
np:0+12
1d:01
61:0+21
61:0+21
5p:1+0
60:0,1 60:10
61:10
np:01
60:01
oq:0
oq:01
oq:01
54:0
qz:01
qz:1+02
9u:01
54:01
8e:0
p7:0
p9:10
ow:10
oc:10
pa:10
ow:0
fe:0
b0
b0:01
63:0
pt:01
63:01
nq:01
2s:0
6f
6f:01
uy:0
79:0
78:0
1e:01
78:01
i2:0 i3:0 i5:0 i6:0 i8:0 ia:0
ie:10
id:120
if:01
i2:0+1
i7:10
n9:0
rx:0
v:0
v:01
v:10
v:01
hc:0
u:0
u:01
7y:0
2s:0
72:0
qg
qg:01
h7:0
6h
dn:021
p6:0
6h:0
6h:10
2q:0
p9
p9:10
b0:0
b0:1,0 b0:01
hr:1+0
b1:10
b0:10
vu:10
jo:01
if:0
if:120
b0:0 b1:0 b2:0 b3:0
b6:10
mz:1+0
n1:201
mz:201 mz:2+01
bk:10
hr:0+1 vu:01
bi:10 bj:10
bj:10,2 bj:210
vm:0+21
l8:01
l8:2+01
ax:10
xf:01
k8:1+02
bb:10
lq:01
q5:01
bf:*10
9c:102
b0:10
kj:10
kj:102
bg:10
ll:1+02
c1:1+02
km:2,1+0 km:1+02
ll:1+02
kr:1+02
jq:1+02
kk:31+02
kk:1+02
lc:1+02
b0:10
b7:210
pv:12+0
b6:10
b1:0,1 b1:10
oj:10 oj:1+0
bq:10
b9:10
h6:01
rt:1+0
c0:01
lh:0+12
lh:0+12
lh:0+12
jo:0+12
lh:0+12
vm:0+12 vm:20+1
kj:0+12
vm:20+1
ga:102
kn:01
ba:10
oj:01
lh:01
ko:102
jw:0+12
lh:01
lh:0+21
mi:01
mi:1,0+2 mi:0+21
jw:012
bn:02,1 bn:102
vt:01
rq:1,0 rq:01
b5:10
kq:01
9c:01
jo:012
jo:01
kj:201
jo:0+21
jz:2+01
xf:01
sf:01
bb:*10
bn:01
bi:10
om:01
bo:01
ko:1+02
bp:01
lu:01
bp:10 bp:01
b4:10
gn:0+1
kj:01
kj:0+21
bo:01
lu:01
lc:01
ly:0
lz:10
st:0
st:10
ko
ko:10
bp:0
mz
mz:01
mz:01
7y:01
oj:01
vt:0
vu
vu:01
97
97:*01
s4
3p:0
1m:01
18:01
1n:210
t6:01
5v:01
am:01
b6:0
5c:0
72:01
5c:0,1 5c:10
7m:10
bf:0
v9
v9:10
vk
vk:01
w4
v9:1,0 v9:01
5h:0
i0:01
i0:021
5h:01
c8:0 cm:0 co:0
r1:2+10
l9:2103
qt:10
q7:102
mx:0+1
qt:012
qr:012
ch:10
jr:102
pd:0+12
nh:102
pd:10
cj:10
m4:102
la:102
q7:01
r4:021
r4:3201
r3:021 r3:201
qa:021
r4:021
r4:3201
q8:01+2
r4:201
q9:021
cm:01
co:10
q7:01
op:01
op:21,0 op:021 op:201
ck:01
n5:01
n5:012
n6:012
q7:01
cd:01
ra:01
rs:01
cm:01
rp:01
l9:012
c8:01
l1:012
cl:01
pd:01
cj:10
qq:012
cj:210
la:2103
dw:012
qt:021
qt:210+3
r1:120
cl:01
xd:01
c8:10
93:102
cf:*10
q7:01
ci:10
q7:021
r3:01
n5:01
n5:021
cn:01
qa:01
qz:120
cn:01
lo:0+12
cd:01
r0:10
cp:01
q7:01
q9:021
ch:01 m4:10
jr:012
ck:01
ct:01
j9:0+132
lo:0+12
lj:0+12
ci:*10
qr:01
ng:012
ck:01
e8:2,013 e8:0132
r0:10
qm:01
km:01
pl:01
pl:01
ob:1+0 ob:01
ob:021
9i:012
lj:01
q7:01
r1:2+10
ci:110
lo:01
lo:021
c8:01
ci:110
mo:1,0 mo:01
ck:10
rr:1,0 rr:01
cc:02,1 cc:102
ph:0+1
nf:0+12
r2:20+1
ph:0+1+2
pz:01
ca:10
ca:10,+2 ca:10+2
l1:01
ca:10
m4:01
q7:01
93:01
jr:012
l9:012
ql:01
jr:01
jt:0+21
jr:021
rc:01
e8:01
cm:01
cl:01
r1:10
n5:01
n5:01
rc:01
co:01 lj:01
co:0,1 co:10
nf:01
o2:0+21
nf:0+21
qx:2+10
p9:01
cl:01
l5:1,0 l5:01
l5:021
l5:102
pd:01
qz:10
rn:1,0 rn:01
p9:01
qb:10
cl:01
cg:10 cg:01
cb:01 cc:01
qb:01
l9:012
pi:01
8u:10
pi:0+1
q7:01
ca:10
ce:01
l9:01
8m:0
qg:01
w1:10
9l:01
pa:01
6s:0
ma
pe:0 pg:0
vm:201
me:01
rt:01
71:01
pf:0+1
wz:01
x1:201
pe:10
pg:10
pg:0,1 pg:10
qx:01
82:0 83:0
83:0,02 83:020
83:10
83:10
un:10
u3:2,10 u3:102
sx:102
83:10
mv:1+0
vr:10
vm:31+20
n1:10
n1:0+12
n3:1+0
83:210
vs:0+1
vs:20+1
n7:12+0
p1:1+0
p0:21+0
p0:2,1+0 p0:1+02
mv:1+0
82:0,12, 82:120
n0:0+1
vs:0+1
mv:1+0
vq:10
n7:12+0
vl:10
vr:10
84:10
vm:10
83:2+10
82:110
my:1+0
vw:10
vq:10
vl:10
8d:210
ki:01
vs:0+1
83:0+1+2
ki:01
mw:1+0
pm:1+0
83:10
oz:1+0
mz:10
vr:10
e5:0
rl:0
83
7r:0
rz
rz:10
uj:0 ul:0 um:0
u3:01
tp:21,0 tp:021
rz:01
ul:0,1 ul:10
u2:102
tg:01
u2:01
u2:201
sx:102
sb:1,0 sb:01
y:10
sd:01
uj:01
v5:021
u2:01
uk:01
uo:1+20
uo:10
u2:01
y:10 z:10
z:10,2 z:210
z:3210
y:10+2
z:10+2
tu:01
uw:10
25:01 uj:0,1 uj:10
27:1,0 27:01
v4:01
th:01
sx:1,0 sx:01
uo:0+1
uy:01
v1:01
ul:10
29:012
tg:01
v2:01
kd:021
wm:01
27:01
wi:01
gj:2+01
wm:01
rz:01
um:0,1 um:10
uy:0
uy:0,1 uy:10
uy:*10
6l
6l:10
dh
dh:10
dp:210
dp:10
do:210
3n:01
5x:01
ef:0
ef:01
qr
qr:01
qr:201
qr:201
qs:201
nw:0
nw:10
nw:10
nw:10
6l
op
op:*01
sn:*01
40:10
ex:10
ut:210
ut:10
sc:0
xc:0
xc:10
xc:10
xc:210
gx:0
2o:0
2o:10
y0:1,0 y0:01
7r:0
y7:0
s3:01
s3:01
b0
fv:0
ad
3f:0
w9
a5
a5:01
sg:3+2+01
1p
1p:01
6x
6x:10
ue
1o:01
24:01
1r:01
jy:01
1:01
i5
i5:10
gt:0
6b:1+0
k7:10
9a
9a:01
tb:0
1m
1m:01
fv:0
37:0
vm:201
4n:10
fp:10
vm:210
e5:01
4i
ie:01
y:0
wp:01
4i:0 5l:0
9y:01
r4:01
5l:0,1 5l:10
9x:021
5l:01
k:01
9y:01
ai:01
iz:01
4:01
aw:01
er:0 es:0
er:01
er:1,2,0,
f3:01
ak:012
er:01
es:0,1 es:10
ow:0
ow:10
6:0 c:0 d:0
a:0+1 a3:01
a2:01 a:0+1
d:0,1 d:10
6:10
6:10
n:10
c:0,1 c:10
7:10+2
f:01
8:210
a2:01
7:0+1
b:0+21
b:0+21
b:0+21
8:0+1+2
7:10
m:01
6:10
9:0+1
8:20+1
e:10
7:10
a2:01
31:0
1m:0
35:21+0
1n:10
36:2+10
36:2+10
36:2+10
35:1+0
35:1+0
35:1+0
35:1+0
35:1+0
1n:01
1m:0 1n:0
1n:0,1 1n:10
1n:01
1s:0+1
35:1+0
1n:01
39
39:10
b7:0
7y:0
dz:01
l4:2,01 l4:012
p6:012
9m:0
f6:0
wq
wq:01
6g
6g:01
32
32:10
4l
4l:10
b5:0
pe
a1
a1:01
ts
ts:210 tt:210
tt:210,3 tt:3210
6g:1,0 6g:01
dz:01
dj:12,0 dj:012
dv:21,0 dv:021
ct:21,0 ct:021
j6:1,0 j6:01
j7:21,0 j7:021
6u:01
j3:1,0 j3:01 j4:01
j4:1,2,0
ix:01 iy:01
ix:1,2,0
6d:1,0 6d:01
ag
ag:01
u3:0
tr:0231
u4:10
u4:120
u8:10
u6:10
2g:0
2l:*01
p9
p9:01
1g:0
1g:10
1g:10
dx
7r:0
6a:0
mf:01
i6:01
7p:01
vy:10
h4:01
hf:0
dc
am
am:10
tt:0
i6:0
i7:120
7u:0
lg
lg:01
w4:0
2g:0
jr
h:0
6p:0
37:0
tj
tj:10
bk
os:01
v7
v7:01
v7:01
75:0
7p:01
75:01
75:0
jc:0
9j:01
v1
bo
bo:10
fq:0
fq:01
fq:01
fr:01
hj:0 hk:0 hl:0
hj:10
vu:10
ug:10
rd:10
w2:10
hk:10
hi:10
hl:10
hl:0,1 hl:10
w0:0
4u:0
3t:0 4u:0
4u:0,1 4u:10
15:01
xa:01
35:10
a3:0 a4:0 a5:0
vm:30+21
u7:10
xq:201
a5:0,1 a5:10
sa:01
v5:01
9q:102
a4:10
to:10 tp:10 tq:10 tr:10
tr:10,2 tr:210
tv:102
tq:10,2 tq:210
tw:102
to:10,2 to:210
33:10
sg:2+1+0
a3:10
33:01
ni:012
oa:1+02
a3:10
sd:01
wu:10
xg:01
a3:0,1 a3:10
sd:01
1r:01
ne:021
a8:10
a8:10
a7:10
a7:10
3o:1+0
sg:01
ih:01
a4:10
a4:0,1 a4:10
7y:01
6e:1,0 6e:01
a2
xu:01
oa:01
a9
v5:01
a9:01
im:0
6r:0
jv:1+02
vl:0 vm:0 vn:0 vo:0
kg:31,4,0,2,
kg:021
vm:0,1 vm:10
vl:10
vn:10
vl:120
vl:1+20
kf:01
vo:0,1 vo:10
vl:10
uq:10
vq:10
hi:0
id
cw:01
id:10
ry:0
87
kk:01
87:0
87:10
s5
hs:0
5s:0
sq
tb:0
tb:10
tb:10
hb:0
uv:0
i5:01
i7:01
lw
lw:10
mq:201
mr:201
gt:01
5:10
5z:0
7u:10
9g:01
9f:2+01
k4:01
ju:2+01
2:01
nw
nw:01
e4
e4:01
3n:10
j9:01
o3:01
sv:0
sv:120
p:0
o3:01
p:01
wh
wh:10
e1
e1:01
82
82:01
up:01
4o:0
q7:0 qf:0
qe:10
qc:10
r4:10
r4:210
r3:10
qe:120
qc:10
qh:10
qd:10
qi:10
qf:210
qe:10
r4:10
r4:210
q8:0+1
xi:01
n2:01
r4:10
qf:10
qf:10
n2:0
n3:01 n3:0+1
tf:0
sa:1,0 sa:01
se:10
se:01
se:01
dz
hy:201
cm
dh:10
up:0
37:0
uj
uj:01
bo:0
bo:01
qh:0
qh:10
qh:10
1r
2x
2x:10
s1:0
s2:120
s1:01
s2:10
ul:10
4p:0 4q:0
4q:0,1 4q:10
89:0
89:01
ip
tr
tr:10
kg
kg:120
kg:10
kg:210
d:0
o:01
uq
uq:10
dz:01
cs:01
vj
vj:10
wc:0
5l
2g:0
si:0
tn:10
2v:01
c4
c4:01
1o
1o:10
q7
tc
tc:10
1q:012
21:021
1q:21,0 1q:021
1q:021
1q:01
36:2+01
1q:01
1n:01
1q:01
1h:01
1q:012
ap:01
u1:0
ww
ww:01
7u
7u:01
1g
1g:01
1g:1,0 1g:01
1g
1g:01
ra
ra:01
or:10
op:2+10
oq:210
oq:210
op:10 oq:10
op:120
gu:01
oq:10
op:10
or:10
xq:0
wv:10
xq:10
xp:10
ck
br
br:01
vt:0
u7
u7:10
md
md:10
ea:102
nc:0
nc:0
mi:0
mi:*01
n4:0
n6:10
n4:01
n4:201
n4:10
dj:01
n6:01
n7:0
2h
q7
vr:0
vl
vl:10
qo:0
b0:01
s8
s8:0 s9:0 sa:0 sb:0
s8:0,1 s8:10
s9:0,1 s9:10
s9:10
s8:10
s8:10
xz
1t:01
4g
4g:01
xs:0 xz:0
xs:10
xx:120
xy:210
xt:10
xz:0,1 xz:10
xu:10
90:1+0 xs:10
90:21+0
xz:10
4t:1,0 4t:01
4y:01
4y:01,2 4y:201
8o:01
4v:1,0 4v:01
4s:01
5y:2,10 5y:102
uq:0
1m
3:10
1z:10 20:10 21:10 22:10
1m:10 1q:10
1f:10
23:10
1f:10
2m:10
10:120
9t:10
2b:10
28:10
1m:10
9v:10
23:*10
2b:10
2b:01
6
ae:0
sl:10
v7
cd:0
8o:012
8o:1,0 8o:01
8o:021
hy:1,0 hy:01
j5:1,0 j5:01
52:021
j2:1,0 j2:01
gc:01
2q:012
ow
cw:0
l9:102
cw:01
cw:10
cw:0,1 cw:10
r8:021
l9:01
jn:0 ra:0
ra:10
8a:10
uw:0
n6:0
o
o:01
o:012
uj
uj:01
bs
bs:120
3f:01
s6
sd:0
b3:0
69:0
b3:0
br:0 bs:0 bt:0 bu:0 bv:0
c5:*01
bs:0,1 bs:10
qp:012
k8:102
gq:10+2
uw:10
c4:01
jv:012
is:01
it:2+01
v0:10
c2:01
it:2+01
j6:01
by:01
bz:021
bu:0,1 bu:10
gp:10+2
bv:0,1 bv:10
k8:01 r8:01
k9:2+01
c5:*01
98:01
jv:012
jv:01
k9:2+01
c7:10
bt:0,1 bt:10
go:10+2
go:0+1
bw:01
iu:01
bx:01
11:0
gs
br:0
br:*10
br:0
br:10
im:0
c4:0
nt:0
to:0
ds:0
n:0
w:0
w8:0
1g
3:0
b4:0
b4:0
lt:0
rs:0
6s:0
w9
23:10
20:10
ip:10
ha:01
cw:0
d0:0
64:0
nk:0
nk:0
3i:0
am:0
t3:0
52:0
dw:0
c3
c3:10
e:0
i:01
tm
tm:01
a0
a0:01
gz
0:0
af:0
r5
r5:120
e:0
v8:021
af:0321
y2
gk:1+20
y2:10
d0
d0:102
8k
87
87:10
aq:0
d9:0
sv
rp:0
rp:10
8q:0
ld:01
ld:01
ld:01
su
su:10
1r:0
1r:01
1r:01
1q:01
88
88:10
g6:10
jf:0
37
37:10
68
tu:0
mm:10
mm:2,10 mm:102
7a:0
uy
uy:01
bb:0
ls:2+01
9b:01
oa
i8
i8:1+0
4b:0 4t:0
uc:01
uc:01
ok:01
kq:01 kr:01
er:10
m6:021
dq:10
8v:10
et:10
cy:01
js
az
az:*10
6
6:0
u2
f2:10
kh:102
s4:10
gu:01
u5:10
er:0
kw:0
f2:0
er:0 et:0 f1:0
f1:10
f1:01
er:10
ak:01
ot:01
pk:0+1
es:10
m6:01
nw:01
f2:01
mv:01
ro:1,0 ro:01
ex:10
er:10
f3:0
f3:10
v7
v7:*01
1o:1,0 1o:01
1r:01
1:01
h2:0
up:0
i7:10
ig:1+20
y3:10
up
mu
mu:10
mu:0
ti:0
t0:0
h
k:2103
k:102
j:102
h:01
h2:0
25:01
3:01
5i:0
5i:01
5i:0
5i:10
el:0
kt:0
d9:0
9o:0
ej:0
vt:0
ab:0
c5
f8:0
jk:0
h3:01
jk:10
gy:0
v5
q5
l4
l4:10
xj:3201
fc:0
ss
3m:01
mq
mq:10
2g:0
az
az:10
a9
t2:0
ea:0
s3:0
n:0
n:0
vt:0
uk:0
82:01
ns:012
gw:01
gs:01
3n:01
7r:1,0 7r:01
pd
73:1,0 73:01
qs:201
qs:01+2
6u:1,0 6u:01
70:1,0 70:01
4j:1,0 4j:01
qq:102
81:1,0 81:01
fo:01
qq:102
qp:01
qq:201
qq:201
qp:201
gr:01
5r:2,10 5r:102
8s:1,0 8s:01
5w:01
v7
25:0
d9:0
d9:0
bi:0
82:0
82:*10
oz:10
c2:0
7p
86:10
7p:10
uk
az
if
if:01
i7
wo:0
i7:0
tz:0
mr:1,0 mr:01
5p:01
tz:01
az:0
t:0
am:0
r8:0
3b:0 3c:0 3d:0 3h:0 3e:0 3g:0
as:12+0
v6:01
12:01 13:01
1b:201
3y:10
wa:01
5d:0+21
3n:10
5d:0+1
4a:10
v6:01
t5:01
hw:1+0
3n:01
1f:01
az:01
wa:01
3n:01
sf:01
4c:10
1f:01
1j:1,0 1j:01
wa:01
3m:10
t3:01
t:01
am:1,0 am:01
82:0
bg:10
81:10
mz:10
82:*10
84:10
qu:120
8d:210
qv:120
qv:201+3
vt:10
82:10
qt:10
qw:210
qw:102+3
5r:210
mz:10
ip:10
ip:01
iq:201
84
ve:0
w8
ip:01
ip:01
mk
mk:10
j3:0
34:0+1
3b:0
uj:0
up:01
41:0
41:01
xn
xn:10
dl:0
dy:0
dy:01
cx:0
xr
8m
64
64:01
8z:01
u0:0
6x:0
cn:01
h9:01
wv:01
73:01
h6:01
fm:01
wv:01
fm:0
ss:0
23:0
ny:0
qs
qs:01
pp
pp:01
br
tn
to:0
6p
v6:10
6p:10
8z
8z:01
5p:0
nd:0
r1
jj
jj:10
e9:01
pc:0
7u:0
ad:0
7u:0
30:0
35:0+1
36:0+1
36:0+12
34:0+1
6y:0
t:1+02
u9:01
1i:01
t:01
35:1+0
sp:0
u9:01
u9:0
lg:0
j7:01
2p:01
2q:01
b0
2u:0
jb:0
9z
9z:*01
qf
4x
pq:0
ue
wk
hx:1+02 hx:021
wk:01
vu:0
cx:0
cx:0,1 cx:10
3s:0
qq
qq:10
be:0
b2:0
cl:0
pb:0
nu:01
ug:0
9k
ix:102
w5:10
ba
ba:01
gd:01
3b
3b:01
i5:0
au:01
au:1+0
3h:0
3h:10
18:01
3h:10
44:0
16:01
31:0
89
89:10
pt:10
g4:0
ev:0
xd:0
xd:10
at:02+1
9b:01
aq:012
aq:01 ar:01
6g:0
1e:01
8n:01
8z:10
7s:1,0 7s:01
6v:01
64:01
6z:01
8z:01
1l:1,0 1l:01
6g:10
s:01
6g:01
lf:021
w8
o
ih:0
2q
2q:10
ip
ip:10
et:01
5w:1,0 5w:01
5q:01
bg:0
hp:0
ii:0
dj:01
dv:01
ct:01
6f:0
b5:0
xo:0
xo:0
4e:0
2i:0
lm:2+01
pb:0
nu:0
vk:0
v6:10
q3:0
v6:0
v6:0
v6:1,0 v6:01
5z:0
9g:0
ra:0
na:0
tr
da:0
d3:0
f4:0 f5:0
f5:0,1 f5:10
hu:0
hy:0
hu:0+1
9t:0
eq:0
c8:0
cm:0
f7:0
fa:0
bg:0
9c:01
le:01
vi:0
dz:0 e0:0 p0:0
ds:01
dz:120
e0:0,1 e0:10
ml:0+12
jp:0+12
c1:01
km:01
e1:10
nk:1+02
ml:2,0+1 ml:0+12
ml:01
dy:10
kr:01
97:01
jp:012
jp:01
e1:10
dz:10
e0:210
kk:01
lc:01
ue:0
ma
ma:01
3a:01
vv:1,0 vv:01
36:01
v6:0
8i
2g:0
p2
em:0
kk
ml:10
kk:10
ml:0
ml:01
ds:0
56:0
l:01
wi:01
5k
5k:10
a4
2j:0
hc:0
3j:0
2g:0
y
y:01
2g:0
5k:0
5k:01
ca:0
7r:0
ay:1+0
t:01
t:0
t:01
uy:0
fh:0
fh:0,1 fh:10
kw:01
fi:10
uj:0
3k:0
l4:0
u4:0
ds
kp
kp:012
x5
x5:01
ov
ov:1+0
xh:0
xh:01
we:0
7e:021
52:021
hx:1+0
kc:01
at:1+0
uv
42:0
42:01
we:0
if
vp:10
ol:10
10:0
ry:0
x9:0
x9:01
2:02+1
wz:01
o0:0+21
0:01
ce:01
ij:0
p7:0
p8:10
p8:10
90
90:01
wx:0
wx:01
2a:0
c6
c6:*01
38:0
pd:0
nf:0
vp
v7:0
8p:0
8p:210
k4:01
le:01
vl
cf
pr:*01
bk:0
5:0
tx:01
tx:01
3a:10
w:01
0:01
6p:0
f:01
w:01
0:01
av
av:01
wo:0
qo:0
v8
v8:10
m7
1j
1j:01
j9:01
hx:01
hx:012
j9:01
o3:01
2k:0
p8:01
1u
xy
23
ee:01
l4:01
al
k5:1+0
w2
b7:10
7z:0
py:02+31
7z:01
py:01+2
4f:0
ub
32:0
pm:0
71:0
q7:0
qc:10
qf:10
wf:0
tc:021
wf:10
kc:01
tc:01
wf:10
t2:01
gg:1+0
lt
lt:01
q2:0
ll:0
2x:0
u7
b4:0
ix
ix:01
s:01
35
tn
tn:01
tn:0 wf:0
v6:01
de
de
tr
7o:0
ei
ei:10
kp
kp:10
2h
2h:01
dy
j0:0
j0:01
qc
qc:120
qc:10
12:0 13:0
47:10
47:10
1a:10
1b:10
12:10
17:10
19:10
1c:10
1b:10
1e:10
wr
ig:10
ed:0
er:0
gt
gt:01
im:0
y:0
4c:0
7t
7t:01
6f:0
90:01
1l:01
60:0
60:0
7v:0
7y:0
7v:0
88:0
7y:0
9h:0
nn:0
ga:0
kq:0
ga:0
st:0
om:0
lu:0
jg:0
dy:0
ut
ut:10
r3
vk:0
n4:0
n4:10
n4:10
n9:10
n8:10
n6:01
q1:0
qc:0
h6:01
iz:01
2e:0
u0:0
u0:0
aa:0
wr:0
wr:10
vl
t7
t7:012
cj:0
8g
lm:2+01
lm:2+01
ed:0
cn:0
u7:0
6o:0
w6
uw
fm
fm:01
fi:0
ss
ss:10
ut
ut:0
3y:0
po
po:10
8a:0
hi:0
eb:0
8a:0
ue:0
h9
ds
ds:10
n9:0
n9:0
6i:0
7d:0
pq:0
j9
j9:01
2g:0
1y:0
a0:0
wf:0
po
2o:0
qa:0
qc:10
qe:10
qf:10
31:0
g2:0
gv:0
dp:0
d8:0
52:0
52:01
ed:0
s9:0
ay:0
t:0
9m:0
ie:0
s8
s8:10
id
id:10
w4:102
87:0
2g:0
si:0
qz
7i:0
no:0
cn
et:0
3b
3b:10
2g:0
2g:0+1
2n:01
nb:0
f
vc:0
r6:0
dg:0
dg:10
qc:01
dj:01 dj:10
dg:0,1 dg:10
ql:01
di:01
n8:01
p8:01
p8:01
qc:01
b6
w7:0
ae:0
e2:0
m1:01
m9:012
oh:0 oi:0
oi:10
oi:0,1 oi:10
oi:10
2d:0
2d:0,1 2d:10
2c:10
88:0
f:0 j:0
f:01
v:10
k:210 k:0+21
k:0+21
j:0,21 j:210 j:0+21
k:0+21
k:10
l:120
j:10
k:10
l:0+1
v:10
l:10
hd:0
hd:0
hd:0
bo
vl:0
8z:0
8z:10
8z:10
nc:120
d4:01
d6:201
wa
df:0
el:0
el:0
kt:01 kt:0+1
kt:0
en:0
gb:0
sp:0
6w:0
nn:0+12
b4:0
cd
b0
b0:10
0:0
45:0
1o:012
t7:012
v7:10
t7:01
t:01
2:1+0 2:01
1o:0 1p:0
1o:10
1p:0,1 1p:10
35:10 35:1+0
8n:0 8o:0
8n:10
9l:01
nj:01
nj:01
8o:10
6p:0
93:01
ac:01
wt:1,0 wt:01
9p:01 9s:01
ap:10
bj:01
an:2,01 an:012
ax:1,0 ax:01
ac:01
ap:1,0 ap:01
1r:0
46:0
xc:01
1g:0+1
2:01
1o:0
1o:0
32:0
e4
e4:01
8w
8w:012
uy:0
ul
j3:0
od:10
e4
e4:10 e4:01
5i:0
8n:0
nj:0
nj:0
uq
32:0
31:0
vc:0
df:0
df:0+1
eo:01
en:01
en:0
g0
qs:01
mz
rt:01
pv:012
ft:0
er
dn:10
dp:102
v7:0
tx:0
6
if
e7
e7:01
lq
lq:10
mm
mm:102
ev:0
v7:0
23:0
23:01
23:01
p5:*10
oq:10
em
em:01
aa:0
tr
4d:0
ej:0
v0
v0:0+1
v1:20+1
5a:0
5a:01
uh:0
j3:0
lh:01
9i:01
uh:0
i:0
fg:0
95:01
fg:10
sm
q7:0
qe:10
2g:0
ax:0
2o:0
tu:0
6a:0
rf:0
2p:0
32:0
2x
2x:10
y0:01
10
u0:01
uz:0
u9
ba:0
3e:0
3e:01
3e:0
3e:0
66:0
3z:0 4v:0
1a:01
1j:01
ud:0
v9:0
wj
ik:1+02
wj:01
uq:0
sm
ab:0
ab:0
37:0
mi:01
ab:0
mi:0
mi:01
l6
l6:10
l6:102
l6:210
o7:10
xj:01
wg:0
kc:01
gh:1+0
wf:0
g9:0
y2:0
gk:0+1
sm:0
75:0
65
65:01
vf:0
uf:01
37:0
37
xy:012
vg:0
q9
q9:10
bm:0
7y:0
ox:1+0
7y:01
8b:210
ou:1+0
7f:10
qd
s:0
24
24:01
fh:0
hm:0
on:0
1n
1n:10
gq:10
ws:0 wt:0
k2:102
ju:201
f0:10
8w
m4:0
m4:01
vl:0
m4:0
m8:0
m8:*01
tw:0
is:0
it:10
ck:0
m7:0
ai
ai:01
2a:012
m9:10
d1:0 dn:0
lg:01
lg:0+21
lm:01
lm:0+21
mn:1,0+2 mn:0+21
ql:01
o6:01
o5:2+01
ei:01
d8:0
og:1+0
po:0+1
po:0+21
og:1+0
l6:1,0 l6:01
d8:10
ct:10
da:0
8y:10
dq
dq:10
5q:01
4q
qr
hq
hq:01
41:0
kl
kl:201
kl:201
kl:10
c6:0
v8:0
e7:0
tm:0
2p:0
tm
ku:0
ed:0
j0:1,0 j0:01
mc:0
1s
1s:01
9p
6r:0
vx:01
v6
2g
2g:10
u7:0
f:0
te:0
9p:0 9q:0 9r:0 9s:0
i4:1+0
9u:10
9t:10 hu:1+0
hu:2+10 hu:21+0
hu:1+0
hu:1,+0 hu:1+0
hu:1+230
hu:1+20
hu:1+20
hu:1+20
29:12+0
9w:10
hc:01
9p:10
9p:0,12 9p:120
9r:0,1 9r:10
9v:10
25:10
q:2+0+1
q:12+0
p:1+0 p:01
uy:01
ib:1+0
9q:0,1 9q:10
uj:0
26:0 27:0
26:10
26:10
p:01
uq:01
um:0
jh:0
t1
t1:*01
d3:0
lm:0+12
o5:1+0
t4:01
dv:10 dv:01
ku:012
oy:0+1
8v:10
cu:20,1 cu:120
oy:10
8u:10
ct:10 cu:10
8u:10
0
0:01 1:01
1:0
nm:0
nm:01
su:01
ic:01
v0:0
v8:0 7r:0
v7:10
v8:10
xb:01
t:01
cy
cy:01
wu
wu:01
g4:0
nz
nz:01
1g:0
v6:1+0
5d:10
50:1,0 50:01
8z:01
5e:1,0 5e:01
mc:1,0 mc:01
5p:1,0 5p:01
36
35:1+0
m:0
60:0
60:0
37:0
ra:0
53:0
53:01
kk
20:0
vt:01
22:01
22:10
22:01
b7
2g:0
2z
gu:01
uq:0
ek:0
fu:0
1o
ps:0
th:0
b9:0
kn:1,0+2 kn:0+21
9d:2+01
mh:01
ts
ts:01
v0
i3:0
au:1+0
sw:0 sx:0 sy:0
it:10
2u
2u:01
te:01
ap:0
25:0
g2
1b
vt
v0:0
2i:0
v7
72:0 73:0 74:0
c2:01
oa:01
mk:01
iz:01
pz:01
xg:01
73:10
ni:01
74:0,1 74:10
65
65:01
w3:0
fu:0
ww:0
ww:10
dg:0
8v
8v:01
h6:0
h6:10
rt:0
vt
vt:10
w7
ci:0
o7
o7:10
qq
se
se:10
al:01
w3
w3:01
al:0
1a
3v:0
7f:0
37:0
c:0
e:0
25:0
7x:0
7x:01
uc
un
94
94:10
rf:0
vt
2p
2p:10
j6:0
j9:10
r6:10
r6:102
j7:10
qr:10
j8:10
ng:01
r7:201
j9:10
r5:10
7q:0
rf:01
rf:201
vh:0
of:0
j3:0
o7:0+1
o7:0+1
9i:0
ng:0
ck:0
8x:10
8x:10
8x:10
e5:0
50:0
s2:0
s0:0
s2:0
50:0 51:0 52:0 55:0 56:0
58:10
5b:10
57:10
5d:0+1
8y:01 50:10
50:10
wi:0
kd:01
gj:01 gj:1+0
y3
y3
y3:01
3d
12:01
1f:0
hy:0
hz:10
hu:01 hy:10
hy:10
hu:021
t0:01
hn:0
ia:0
9t:0
hu:0 hv:0
3n:0
sr:0
3n:0
fz:0
7z:0
ag:0
af:10
ey:2+10
ag:10
fj:1,+0 fj:1+0
aj:10
ah:10
ey:1+0
ag:10
xs:0+1
12:0
7j:0
37
7s:0 7t:0
xm:01
ab:01
ak
by:0
by:0,1 by:10
c3:10
c3:10
c2:10
c2:10
6t:0 6u:0
7u:10
lm:2+01
6t:0,1 6t:10
6t:10
mg:01
jl:1+02
9f:2+01
ns:01
6v:10
o:0
ga
3d:0
1r:210
1r:01
1g:01
1r:10
35:10 35:1+0
1r:0
3d:0
12:0
1r:0
2o
2o:01
u8:0
v7:*10
j3:0
ue:10
31:0
10:0
hz
hz
o4:0
nt
nt:01
fw:0
s9:0
r5
r5:01
ba
q2:0
rz
s1:01
6l
qm:0
qm:10
qi
qi:01
2h
g0:10
ij:0 il:0
88:10
ij:10
ij:10
ik:0+1 wj:01
im:10
e2:0
bh:0
qi:10
qi:01
sn:0
fb:0
km:0 kn:0
kl:10
ht:0
tj
qz
49:0
r9
r9:102
6z:0
h8:0
au:0
sp:0
e1
ba:0
pl
pl:0
7r:0
xe:01
7e:0
np:01
u0
u0:01
qa:0
5x:0
4a
j3:0 j4:0 j5:0
o9:0+1 o9:10
oe:01
o5:01
9i:01
9i:201
od:10
o7:0+1 xj:01
o7:0+21 xj:201
of:10
od:0+1 od:10
o7:10
oc:0+1 oc:10
j5:10
oe:0+1 oe:10
j4:10
5o
5o:10
xk:10
se
v6
dd:0
k0:01
s1:0
lv:10
lw:10
io:10
lg:0
lg:10
lh:10
81
eo:0
q7
e4
e4:10
tm:0
49:0
5m:0
k5:0
64:0
66:10
66:210
66:10
nk:01
nk:201
w1:10
3u:0 4m:0
am:01
52:0 53:0
52:0,1 52:10
x6:01
53:0,1 53:10
3g:0
4g:10
jf
65
65:01
58:0
t8:01
s2:01
ba:0
3f
cw
1
1:10
7x:0
oo:0
ue:0
j3:0
ei:0
5f:0
6z:0 70:0
6z:10
ne:2103
70:10
y5:1+0
xg:01
pp:10
6z:0,1 6z:10
6z:10
xg:0
xg:01
v8:0
t:01
eh:0
mj:1,0 mj:01
1m:0
v6
v6:01
82
wz:002
2g:0
4c:0
h6
xl:0
64
64:*01
im:0
t:0
3u:0
o
o:01
bi:0
ko
r7:0
xc:0
v6
xc:0
7u:01
uq:0
xn
nb:0
lm:0
lp:10
t9:10
t5:10
lm:10
os:*10
lm:10
8v:10
oo:0
v6
hb:0
2g:0
iz:0
iz:0
iz:1,0 iz:01
fk:0
2g:0
72:0
38:0
39
5b:0
40:0
3b
ud:01
2p
2g:0
8j
ci
57:0
4g:0
h2:0
mi:0 mj:0 mk:0 ml:0 mm:0 mn:0 mo:0 mp:0 mq:0 mr:0
ml:01
mj:10
mm:10
mk:10
mn:10
mp:01
mp:0,1 mp:10
nb:10
mk:0,1 mk:10
mk:10
f8:0
vz:01
al:1,0 al:01
lf
lf:10
b
4j:0
p6
u6:0
p5:0
jw:*01
qk:0
3w:0
5v:01
s1:0
et:01
64
rh:0
ii:0
ed
ed:01
f6
f6:0
v8:0
ej:0
tc
48
48:0
48:01
82:0
82:012
pm:1+0
o7
o7:10
1m:0
io:01
vn:0
vx:0 vy:0 vz:0
vx:0,1 vx:10
vy:2+10
vy:0,1 vy:10
vy:10
jm:0
qn:0
vz
tx:0
dn:0 do:0
du:10
kp:102
do:0,1 do:10
dt:01
w0:01
dn:0,1 dn:10
kp:01
kp:01
e4:1,0 e4:01
dw:01
w0:01
qy:2+10
dp:01
dq:01
hu:0 hv:0
hx:01
hx:0+1
hv:0,+1 hv:0+1
2v:0
2i:0
72:0
d1:01
7v:0 7w:0 81:0
7w:0,1 7w:10
8c:20,1 8c:120
vp:01
80:10
9h:01
81:10
86:01
89:10
88:01
87:01
nn:01
no:201
8b:10 8c:10
8d:102
86:01
85:01
ra:0
m2
m2
a3
mz:0
wp
wq:10
23:0
uy:0
fm:0 fn:0
fn:0,1 fn:10
96:01
k2:01
nx:01
ro:01
fo:10
re:01
wf:0
hd:0 vv:0
hd:01
hd:0,1 hd:10
vv:01
4g
oe
vo:0
u8:0
2b
bn
sd:0
e1:0
2s:0
w8
28:01
28:01+2
28:201
29:01
wq:10
ar:01
b8:0
4s:0
jm
te:10
jm:10
tg:0
te:10
ih:10
tc:10
lm:10
tc:10
tc:120
tf:10
ep:10
jm:10
vt
i7:10
id
id:01
g5:0
7i:0
5f:01
no:01
1f
rw:0
xk
xk:10
cq:0
cq:0
dw:0
uy
uy:01
ax:0
m2:0
mq
vt:0
rq:0 rr:0
xf:0
w8
lq:0 lr:0
lr:10
lr:0,1 lr:10
jd:0
9k:01
8v:0
8w:01
dm:0
dt
dt:01
q5:0
6s:0
7c:0
2n:0
o6:0
xg:0
6e:0
vt
vt:10
4o:0
v2:10
xp:0
31:0
r6:0
xu:0
c6
ag
gn
gn:10
e3:0
e2:10
3k:0
am:01
5t:0
ev:0
ok:0
eu:1,0 eu:01
6c:1,0 6c:01
cz:1,0 cz:01
cr:1,0 cr:01
5s:01
vl:01
or:0
2h
wr:01
2p:1,0 2p:01
t:0
t:01
3r:0
v3:0
8l
88:0
ho:0
20:0
xc:0
xc:10
x8:0
qd:0
2a
k0:0
v0:0
4k:0
4k:0,1 4k:10
t5:01
dt:0
d2:10
dt:10
ue
1f:0
d0:0
d0:01
ix:0 iy:0 iz:0 j0:0 j2:0
9k:01
pj:1+0
pj:10+2
iz:10
q2:10
j0:10
ix:10
ix:10
j2:10
ix:10
iy:10
j1:10
2w:01
iz:10
u0:0
u0:01
e4
e4:01
bl:0
2q:0
j3:0
w0
d1:0
pn:0
u0
2p:0
up:0
pz:0
pz:10
d9:0
e:0
gs
uo:01
hk:0
t1:10
5q:012
op:10 oq:10
5w:01
cq:1,0 cq:01
5q:1,0 5q:01
80:0
1h:0
uy
6q
6q:0
90:01
2g:0
20:0
ue
q7
g4:0
gt:0
ks:10
lf:10 k7:0+1
k7:0+21 k7:210
lf:210
kv:10
gv:10
gu:10
r8:10
r8:210
r9:10
rf:10
su:10
l3:10
gv:10
hy
fh:0
v0:0
tc
6p:0
t:0
be:0
2r:0
2r:1,0 2r:01
hh:0
s5:0
e9:0
86:0
82
7b
h7:0
ca
6k:0
2p:0
pn:0
c5
1f:0
6q:0
bt:0
bt:0
2z:0
cy
cy:01
67
hq:0
7f:0
w8:0
g4:0
hi:0
q7
sj:0
12:0
jl
a4:0
f6:0
2w:0
8z:0
95:10
k4:01
9o:10
96:10
8z:10
90:10
99:10
rl:10
9f:10
94:10
93:10
9n:10
94
eg:0
ks:01
ei:01
gb:0
ks:0
8z:0
et:0 eu:0 ew:0
k3:01
k3:201
ev:10
rf:01
xn:0
ee:0
y5:0
y5:10
vl:10+2
y0:0+1
vl:20+1
hj:0
7v:0
vv:0
32:0
ql:0
ql:10
js
js:0
k7:10
ko:10
l4:10
ju:2+10
kf:10
kk:10
ju:10
jz:10
k4:10
k4:10
l2:10
2u:0
fj:0 fk:0
fk:0,+21 fk:0+21
pq:0
rg:0
rc
x6:01
3e:0
xj:0
x2:2+10
x3:10
wx:10
x8:10
x8:10
x4:10
wn:10
wr:10
xe:10
x7:10
pn:0
6n:0
e4:0 e6:0 e7:0 e8:0 lk:0
ed:10
e7:10
ow:01
mw:01
e8:10
8w:10
8w:10
8w:10
ec:10
5r:01
2q:0
ea:0
6i
6v:0
fx:0
89:0
fo:0
gb:0
kr:0
ae:0
a8:0
31:0
dw:0
8x:10
dw:10
kv:0
rz:0
sj:0
uf:0
uj:0
tg:0
uq:0
14:0
gt:0
jb:0
g5:0
6
o:01
ss
dn:0
dw:0
ds:0
sf:0
2x:0
p7:0
8r
8r:10
go
w0
f9
fm:0 fu:0
fr:01
7q:0
5e
5e:0
5j:10
5g:10
gd:01
n9
f6:0
8u:0
2s:0
cl
1:0
9p:0
9p:01
jn:0
gt:0
ih:0
s:0
ww:0
ww:10
vm:0
e1
ts
ts:10
w6:01
re:01
26:0
28:10
c6:0
6t:0
2n:0
di
4c
n8:0
n5:0
bb:0
h5
h5:10
os
ty:0
2v:0
2p:0
n5
7n
u5
u5:0
lw
ic:01
ic:0
bs:102
gz:0
hu
a3
qr
a3
cy:0
cy:01
dn
n8
9p
ca
nw
vt:0
va:0
av:0
9m:0
li:10
se:10
cs:1,0 cs:01
ei
2a:0
1q:01
kp
tx:0
v0:0
4h
87
87
3a
3b
2h:0
vm
1j:0 1l:0
1l:10
1k:10
1l:10
1k:0+1
2o:0
w6
ur:0
66
j8
1m:0 1o:0
36:10 36:1+0
1:01
rn:01
v8:0
gp
f8:0
tu:0
nu:0
ty:0
hh:0
xd:0
nd:0 ne:0 nf:0
ne:10
o0:120
nd:10
o1:10
a8
g3:0
g3:01
a8
32
n8:0
9v
aw:01
vt
j3:0 ol:0
j4:10
em:0
ls:0
c3
c3:01
dt
77:0
1:01
2s:01
ja:0
kk
kk:10
e2:0
u9:0
g2
1s:0
mb
bs:0
bs:0
6c:0 6d:0 6e:0
6d:10
6d:0
31:0
wd:0
nk
si:0
tc:10
tc:10
si:10
23
tc
a7
ab:0
6v
ex:1+02
0:01
1o:0
1q:01
38:0
14
2t:10
6m:0
1:0
1g:0 1h:0 7h:0
p3
fy:0
a7
x0:0
vo
uq:0
v9:0
v6:0
cy:0 cz:0
cy:10
ez:10
cq:10
5p:01
hy
2g:0
wd:0
p7:0
pa:10
5s:10
tc
0:01
0
0:*01
be:0
qt
o4:0
sn:0
gu:0
2i:0
p2:0
gq
lu
vq:10
3i:0
t3:01
am:01
e2
uy
sq:0
bp
cy:0
pc
2o:0
ud:0
s7
5d:0
pp
jl:0
gb:0
l4:0 l5:0 l6:0
l3:10
l5:10
l4
l4:0
ef:0
jn
qt
wb:0 wc:0
r:1+0
wb:10
i7
4o:0
ra
1f
tw:0
5g
bs
j9
nd:0
pd
fr:0
rf:0
rf:10
ww
wd:0
7f:0
d8
v6:0 v7:0 v9:0
w:01
6a:0
f0:1+0
wd:0
s3
su
fd:0
wk:0
qz
5u
wz:0
9j:0
9j:0
v8
v8:10
rm:0 rn:0 ro:0
p8
pa:10
j3:0
5o:0
ru:0
x3:0
qb
3e:0
v6:0
1r:0
xm
0:01
mc:0
xm:0
ih:0
qh
se
t2:10
lr:10
x8:0
x8:0
mu
86
86:01
vl:0
o:0
r:10
p:10
o:10
s5:0
s5:10
uf:*10
en:0
s1:0
8t:0
7p
7p:10
cl
dq
62:0
2g:0
31:0
r2
2o:0
2o
cb
hl:10
xy
ex:0
v8
t1:0
qb
fb:0
ue
o
tk:0
ov
gc:0 gd:0
gc:0,1 gc:10
gd:0,1 gd:10
g0:0
io
kj:0
kl:10
ux:0
vd:0
8r:0 8s:0
5u:0
5u:0
9f:0
xj:0
xj:0
ne:0
5u:0 5w:0 5x:0 5y:0
1x:0
34:10 34:1+0
1x:01
mp
uq:0
ss:0
ok:0
h3:0
h3:01
h5:0
v6
w4:0
5d
3h:0
uy
pi
wk:0
w6
bo
tl:0
hl:0
1b
12:0
fc:0
uy:0
r1
hk:0
ex:0 ey:0
lb:01
cq:0 cr:0 cs:0
l9:01
vj
y8:0
7g:0
s6
or
ax:0
vv:0
su:0
up:0
lu
tx:0
us:0
xp:0
j6:0
ip
22
8o
ip
1e
w3
se
ao:1,0 ao:01
tf:0
oo:0
dk:0
le:01
aw:01
y2:0
5p:0 5q:0 5r:0
le:01
sj
dl:0
j7:0
2v:0
si
u7
u7:01
tr:0
l2
1f:0
p9
xs:0
q7:0
nc
y0:0 y1:0
af
3
3:01
2y:0
g1:0
gv:0
9q:0
0:0
tn:0
ue
in:0
in:0
uf
uf:01
7q:0
9n
vl:0
55:0
w1
0:0
0:0
6r:0
43:0
gt:0
85:0
ia:0
ie:0
2p:0
2t:0
3h:0
ec
2j:0
g0:0
2q:0
ec:0
ec:0
2j:0
2j:0
ln
gn
b6:0
v7:0
hl
g6:0
uf
wq:0
wu
a4
a4
ts
u7
2x:0
2q:1,0 2q:01
a2
f7:0
h3:01
m3:0
ea:0
ea:01
sd:0
2p:0 2q:0 2r:0
ce:0
up:0
3a:0
ra:0
x7:0
vt:0
h3:0
tt
up
e4:0
gb:0
gb:0
ea:0
9o:0
ks:0
qs:0
rc:0
2b:0
8b:0
25:0
y3
2a:0
al:0 am:0 an:0 ao:0 ap:0
bx
2b:0
jm:0
up:0
8e:0
n6:0
s8
s8:00
s3:0
m4:0
of
75:0
hq:0
6t:0
lq:0
6t:0`;
